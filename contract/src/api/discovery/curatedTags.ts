import ar from '../../../data/cultureTags/names/ar.json' with { type: 'json' };
import bn from '../../../data/cultureTags/names/bn.json' with { type: 'json' };
import en from '../../../data/cultureTags/names/en.json' with { type: 'json' };
import es from '../../../data/cultureTags/names/es.json' with { type: 'json' };
import fa from '../../../data/cultureTags/names/fa.json' with { type: 'json' };
import fil from '../../../data/cultureTags/names/fil.json' with { type: 'json' };
import fr from '../../../data/cultureTags/names/fr.json' with { type: 'json' };
import hi from '../../../data/cultureTags/names/hi.json' with { type: 'json' };
import pt from '../../../data/cultureTags/names/pt.json' with { type: 'json' };
import ru from '../../../data/cultureTags/names/ru.json' with { type: 'json' };
import uk from '../../../data/cultureTags/names/uk.json' with { type: 'json' };
import ur from '../../../data/cultureTags/names/ur.json' with { type: 'json' };
import zh from '../../../data/cultureTags/names/zh.json' with { type: 'json' };
import { getCultureTagKey } from '../../rules/cultureTags';
import type { AppLocale } from '../../rules/locales';

export const CULTURE_TAG_NAMES: Record<AppLocale, Record<string, string>> = {
  en,
  es,
  ar,
  fr,
  hi,
  zh,
  uk,
  ru,
  bn,
  fa,
  fil,
  ur,
  pt,
};

const tagIdsByKey = new Map([
  ...Object.values(CULTURE_TAG_NAMES)
    .flatMap(names => Object.entries(names))
    .map(([id, name]) => [getCultureTagKey(name), id] as const),
  ...Object.keys(en).map(id => [getCultureTagKey(id), id] as const),
]);

/** Returns the id of the curated tag that has `text` as its id or as its name in any app locale. */
export function findCuratedTagId(text: string): string | undefined {
  return tagIdsByKey.get(getCultureTagKey(text));
}
