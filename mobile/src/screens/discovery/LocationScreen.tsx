import type { LocationInput } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { CountryFlag } from '../../components/discovery/CountryFlag';
import { LocationChooser } from '../../components/discovery/LocationChooser';
import {
  Header,
  Screen,
  SettingsCard,
  SettingsRow,
  useToast,
} from '../../components/ui';
import { useReferenceNames } from '../../data';
import type { ScreenProps } from '../../navigation';
import { useMe } from '../../queries';
import { useUpdateLocation } from '../../queries/discovery/useUpdateLocation';

export function LocationScreen({ navigation }: ScreenProps<'Location'>) {
  const { t } = useTranslation('discovery');
  const { city, currentCountry, locationMode } = useMe();
  const { getCountryName } = useReferenceNames();
  const { showToast, showError } = useToast();
  const update = useUpdateLocation();

  function saveLocation(location: LocationInput) {
    update.mutate(
      { body: location },
      {
        onError: showError,
        onSuccess(me) {
          // A change of country has its own banner.
          if (me.currentCountry === currentCountry) {
            showToast(t('location.saved'));
          }
        },
      },
    );
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('location.title')} onBack={navigation.goBack} />}
    >
      {currentCountry && locationMode && (
        <SettingsCard>
          <SettingsRow
            leading={<CountryFlag countryCode={currentCountry} />}
            title={t('location.place', {
              place: city,
              country: getCountryName(currentCountry),
            })}
            subtitle={t(`location.modes.${locationMode}`)}
          />
        </SettingsCard>
      )}
      <LocationChooser
        savedMode={locationMode}
        isSubmitting={update.isPending}
        onChoose={saveLocation}
      />
    </Screen>
  );
}
