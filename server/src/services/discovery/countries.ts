import { countryCodeSchema } from '@homefolk/contract';
import type { Point } from '@homefolk/contract/rules/distance';
import { featuresContaining } from '@rapideditor/country-coder';

/** Regions that country-coder assigns differently from ISO 3166, by Wikidata id. */
const ISO_COUNTRIES_BY_REGION: Record<string, string> = {
  // Crimea.
  Q7835: 'UA',
  // Northern Cyprus.
  Q23681: 'CY',
  // The United Nations buffer zone in Cyprus.
  Q116970: 'CY',
};

/** ISO 3166's Western Sahara begins at 27°40′ N. country-coder assigns most of it to Morocco. */
const WESTERN_SAHARA_NORTHERN_LAT = 27 + 40 / 60;

/** Returns the ISO 3166-1 code (or XK) of the country at `point`, or null if it is in none. */
export function findCountry(point: Point): string | null {
  // Regions come smallest first, so a code that ISO only reserves (IC, EA) gives way to its country's.
  const country = featuresContaining([point.lng, point.lat])
    .map(
      ({ properties }) =>
        ISO_COUNTRIES_BY_REGION[properties.wikidata] ?? properties.iso1A2,
    )
    .find(code => countryCodeSchema.safeParse(code).success);
  if (country === 'MA' && point.lat < WESTERN_SAHARA_NORTHERN_LAT) {
    return 'EH';
  }
  return country ?? null;
}
