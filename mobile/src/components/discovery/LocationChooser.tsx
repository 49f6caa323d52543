import type { LocationInput, Me } from '@homefolk/contract';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice, type LocationResult } from '../../device';
import { spacing } from '../../theme';
import {
  Button,
  Notice,
  SettingsCard,
  SwitchRow,
  useSheets,
  useToast,
} from '../ui';
import { CityPickerSheet } from './CityPickerSheet';

interface LocationChooserProps {
  isSubmitting?: boolean;
  savedMode?: Me['locationMode'];
  onChoose: (location: LocationInput) => void;
}

/** Asks for the phone's coarse position. A refusal or a failed fix opens the city picker. */
export function LocationChooser({
  isSubmitting = false,
  savedMode,
  onChoose,
}: LocationChooserProps) {
  const { t } = useTranslation(['discovery', 'common']);
  const { location, links } = useDevice();
  const { showSheet } = useSheets();
  const { showError } = useToast();
  const [isCityCentreChosen, setIsCityCentreChosen] = useState(
    savedMode === 'city_centre',
  );
  const positionRequest = useMutation({
    mutationFn: () => location.requestPosition(),
  });
  const isBusy = positionRequest.isPending || isSubmitting;
  const isUsingDevice =
    positionRequest.isPending || positionRequest.data?.status === 'located';
  // Once the phone's position is in use, the switch saves at once and shows only what was saved.
  const isSwitchLive = savedMode === 'device' || savedMode === 'city_centre';
  const isSwitchOn =
    isSwitchLive && !isBusy ? savedMode === 'city_centre' : isCityCentreChosen;

  function openCityPicker(notice?: string) {
    showSheet(close => (
      <CityPickerSheet
        notice={notice}
        onSelect={city => {
          close();
          positionRequest.reset();
          onChoose({ cityId: city.id });
        }}
      />
    ));
  }

  function handlePositionResult(
    result: LocationResult,
    showAtCityCentre: boolean,
  ) {
    if (result.status === 'located') {
      onChoose({ ...result.coordinates, showAtCityCentre });
    } else {
      openCityPicker(
        result.status === 'denied'
          ? t('location.denied')
          : t('location.notFound'),
      );
    }
  }

  function requestPosition(showAtCityCentre: boolean) {
    setIsCityCentreChosen(showAtCityCentre);
    // A callback passed to mutate is dropped if the member leaves the screen before the fix arrives.
    positionRequest.mutate(undefined, {
      onSuccess: result => handlePositionResult(result, showAtCityCentre),
    });
  }

  return (
    <View style={styles.chooser}>
      <Notice icon={ShieldCheck} message={t('location.privacy')} />
      <SettingsCard>
        <SwitchRow
          title={t('location.cityCentre')}
          subtitle={t('location.cityCentreHint')}
          isOn={isSwitchOn}
          isDisabled={isBusy}
          onChange={isSwitchLive ? requestPosition : setIsCityCentreChosen}
        />
      </SettingsCard>
      <View style={styles.buttons}>
        {positionRequest.data?.status === 'denied' && (
          <Button
            variant="plain"
            label={t('common:openSettings')}
            onPress={() => links.openSettings().catch(showError)}
          />
        )}
        <Button
          icon={LocateFixed}
          label={t('location.useDevice')}
          isLoading={isBusy && isUsingDevice}
          isDisabled={isBusy}
          onPress={() => requestPosition(isSwitchOn)}
        />
        <Button
          variant="secondary"
          icon={Search}
          label={t('location.chooseCity')}
          isLoading={isBusy && !isUsingDevice}
          isDisabled={isBusy}
          onPress={() => openCityPicker()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { flexGrow: 1, gap: spacing.md },
  buttons: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md },
});
