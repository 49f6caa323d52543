import { z } from 'zod';
import englishNames from '../../../data/generated/names/en.json' with { type: 'json' };
import {
  formatCustomCultureTag,
  getCultureTagKey,
  isValidCultureTag,
} from '../../rules/cultureTags';
import { MAX_CULTURE_TAG_COUNT } from '../../rules/profile';
import { findCuratedTagId } from './curatedTags';

export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    code => Object.hasOwn(englishNames.countries, code),
    'unknown_country',
  )
  .describe('ISO 3166-1 alpha-2, or XK');

export const languageCodeSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    code => Object.hasOwn(englishNames.languages, code),
    'unknown_language',
  )
  .describe('ISO 639-1');

function removeDuplicateTags(tags: string[]): string[] {
  const keys = tags.map(getCultureTagKey);
  return tags.filter(
    (tag, index) => keys.indexOf(getCultureTagKey(tag)) === index,
  );
}

const cultureTagSchema = z
  .string()
  .refine(
    text => isValidCultureTag(text) || findCuratedTagId(text) !== undefined,
    { error: 'invalid_culture_tag', abort: true },
  )
  .overwrite(text => findCuratedTagId(text) ?? formatCustomCultureTag(text))
  .describe("A curated tag's id or name, or the member's own tag");

export const cultureTagsSchema = z
  .array(cultureTagSchema)
  .max(MAX_CULTURE_TAG_COUNT, { abort: true })
  .overwrite(removeDuplicateTags);
