import type { Me } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { getCountryFlag, useReferenceNames } from '../../data';

type Traits = Pick<
  Me,
  'homeCountry' | 'cultureTags' | 'languages' | 'lookingFor'
>;

function intersectLists<Item>(first: Item[], second: Item[]): Item[] {
  return first.filter(item => second.includes(item));
}

export function getCommonTraits(first: Traits, second: Traits): Traits {
  return {
    homeCountry:
      first.homeCountry === second.homeCountry ? first.homeCountry : null,
    cultureTags: intersectLists(first.cultureTags, second.cultureTags),
    languages: intersectLists(first.languages, second.languages),
    lookingFor: intersectLists(first.lookingFor, second.lookingFor),
  };
}

export function useTraitLabels({
  homeCountry,
  cultureTags,
  languages,
  lookingFor,
}: Traits) {
  const { t } = useTranslation('discovery');
  const { getCountryName, getCultureTagName, getLanguageName } =
    useReferenceNames();
  const countryLabels = homeCountry
    ? [`${getCountryFlag(homeCountry)} ${getCountryName(homeCountry)}`]
    : [];

  return {
    origin: [...countryLabels, ...cultureTags.map(getCultureTagName)],
    languages: languages.map(getLanguageName),
    lookingFor: lookingFor.map(option => t(`lookingFor.${option}`)),
  };
}
