import type { City } from '@homefolk/contract/rules/cities';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useCityDirectory, useReferenceNames } from '../../data';
import { useDevice } from '../../device';
import { radii, spacing } from '../../theme';
import {
  Button,
  IconButton,
  ListSkeleton,
  Notice,
  SettingsRow,
  Text,
} from '../ui';
import { CountryFlag } from './CountryFlag';
import { SearchResults, SearchSheet } from './SearchSheet';

interface CityPickerSheetProps {
  /** Explains why the picker opened by itself. */
  notice?: string;
  onSelect: (city: City) => void;
}

export function CityPickerSheet({ notice, onSelect }: CityPickerSheetProps) {
  const { t } = useTranslation('discovery');
  const { CityMap, info } = useDevice();
  const { getCountryName } = useReferenceNames();
  const directory = useCityDirectory();
  const [query, setQuery] = useState('');
  const [isMapShown, setIsMapShown] = useState(false);
  const [markedCity, setMarkedCity] = useState<City>();

  // The field shows each keystroke before the search runs.
  const deferredQuery = useDeferredValue(query.trim());
  const cities = useMemo(
    () =>
      deferredQuery
        ? directory?.searchCities(deferredQuery)
        : directory?.suggestCities(info.getTimeZone()),
    [directory, deferredQuery, info],
  );

  function handleQueryChange(text: string) {
    setQuery(text);
    setIsMapShown(false);
  }

  function toggleMap() {
    Keyboard.dismiss();
    setIsMapShown(!isMapShown);
  }

  function renderCity(city: City) {
    const country = getCountryName(city.country);
    return (
      <SettingsRow
        title={city.name}
        subtitle={
          city.region
            ? t('location.place', { place: city.region, country })
            : country
        }
        leading={<CountryFlag countryCode={city.country} />}
        onPress={() => onSelect(city)}
      />
    );
  }

  function renderBody() {
    if (!directory || !cities) {
      return (
        <View style={styles.inset}>
          <ListSkeleton />
        </View>
      );
    }
    if (isMapShown && CityMap) {
      return (
        <View style={styles.mapFrame}>
          <CityMap
            marker={markedCity}
            onPress={point => setMarkedCity(directory.getCityAt(point))}
            style={styles.map}
          />
        </View>
      );
    }
    return (
      <SearchResults
        items={cities}
        emptyMessage={t('cityPicker.notFound')}
        renderItem={renderCity}
      />
    );
  }

  return (
    <SearchSheet
      title={t('location.chooseCity')}
      searchLabel={t('cityPicker.search')}
      query={query}
      onQueryChange={handleQueryChange}
      action={
        CityMap && (
          <IconButton
            variant="tonal"
            icon={isMapShown ? List : MapIcon}
            label={
              isMapShown ? t('cityPicker.showList') : t('cityPicker.showMap')
            }
            onPress={toggleMap}
          />
        )
      }
      footer={
        isMapShown && markedCity ? (
          <Button
            label={t('cityPicker.confirm', { city: markedCity.name })}
            onPress={() => onSelect(markedCity)}
          />
        ) : (
          <Text variant="secondary" align="center">
            {isMapShown ? t('cityPicker.mapHint') : t('cityPicker.credit')}
          </Text>
        )
      }
    >
      {notice !== undefined && query === '' && (
        <View style={styles.inset}>
          <Notice tone="gold" message={notice} />
        </View>
      )}
      {renderBody()}
    </SearchSheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  mapFrame: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  map: { flex: 1 },
});
