import arShared from '@homefolk/contract/data/locales/ar.json' with { type: 'json' };
import bnShared from '@homefolk/contract/data/locales/bn.json' with { type: 'json' };
import enShared from '@homefolk/contract/data/locales/en.json' with { type: 'json' };
import esShared from '@homefolk/contract/data/locales/es.json' with { type: 'json' };
import faShared from '@homefolk/contract/data/locales/fa.json' with { type: 'json' };
import filShared from '@homefolk/contract/data/locales/fil.json' with { type: 'json' };
import frShared from '@homefolk/contract/data/locales/fr.json' with { type: 'json' };
import hiShared from '@homefolk/contract/data/locales/hi.json' with { type: 'json' };
import ptShared from '@homefolk/contract/data/locales/pt.json' with { type: 'json' };
import ruShared from '@homefolk/contract/data/locales/ru.json' with { type: 'json' };
import ukShared from '@homefolk/contract/data/locales/uk.json' with { type: 'json' };
import urShared from '@homefolk/contract/data/locales/ur.json' with { type: 'json' };
import zhShared from '@homefolk/contract/data/locales/zh.json' with { type: 'json' };
import type { AppLocale } from '@homefolk/contract/rules/locales';
import ar from './locales/ar.json' with { type: 'json' };
import bn from './locales/bn.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import es from './locales/es.json' with { type: 'json' };
import fa from './locales/fa.json' with { type: 'json' };
import fil from './locales/fil.json' with { type: 'json' };
import fr from './locales/fr.json' with { type: 'json' };
import hi from './locales/hi.json' with { type: 'json' };
import pt from './locales/pt.json' with { type: 'json' };
import ru from './locales/ru.json' with { type: 'json' };
import uk from './locales/uk.json' with { type: 'json' };
import ur from './locales/ur.json' with { type: 'json' };
import zh from './locales/zh.json' with { type: 'json' };

export const catalogs = {
  ar: { ...ar, ...arShared },
  bn: { ...bn, ...bnShared },
  en: { ...en, ...enShared },
  es: { ...es, ...esShared },
  fa: { ...fa, ...faShared },
  fil: { ...fil, ...filShared },
  fr: { ...fr, ...frShared },
  hi: { ...hi, ...hiShared },
  pt: { ...pt, ...ptShared },
  ru: { ...ru, ...ruShared },
  uk: { ...uk, ...ukShared },
  ur: { ...ur, ...urShared },
  zh: { ...zh, ...zhShared },
} satisfies Record<AppLocale, object>;
