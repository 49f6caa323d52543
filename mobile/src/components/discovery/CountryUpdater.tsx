import { HOUR_MS } from '@homefolk/contract/rules/time';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { getCountryFlag, useReferenceNames } from '../../data';
import { useDevice, type Coordinates } from '../../device';
import { useIsOnline, useMe } from '../../queries';
import { useUpdateLocation } from '../../queries/discovery/useUpdateLocation';
import { useDraft } from '../../state/useDraft';
import { useToast } from '../ui';

const UPDATE_INTERVAL_MS = HOUR_MS;

/** Sends the phone's position when the app opens, returns to the foreground or reconnects, at most once an hour. */
function usePositionUpdates() {
  const { location } = useDevice();
  const { locationMode } = useMe();
  const isOnline = useIsOnline();
  const updateLocation = useUpdateLocation();
  const [lastUpdateTime, setLastUpdateTime] = useDraft(
    'lastPositionUpdateTime',
    0,
  );
  const isLocatingRef = useRef(false);

  const updatePositionIfDue = useEffectEvent(async () => {
    // The absolute value tolerates a clock that was set back.
    const isDue = Math.abs(Date.now() - lastUpdateTime) >= UPDATE_INTERVAL_MS;
    if (!isDue || isLocatingRef.current || updateLocation.isPending) {
      return;
    }
    isLocatingRef.current = true;
    const result = await location.getPositionIfPermitted();
    isLocatingRef.current = false;
    if (result.status === 'located') {
      sendPosition(result.coordinates);
    }
  });

  const sendPosition = useEffectEvent((coordinates: Coordinates) => {
    // The member may have chosen a city while the phone was locating.
    if (locationMode !== 'manual') {
      // A failure is silent, and the next foreground tries again.
      updateLocation.mutate(
        { body: coordinates },
        { onSuccess: () => setLastUpdateTime(Date.now()) },
      );
    }
  });

  const isEnabled = isOnline && locationMode !== 'manual';
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    void updatePositionIfDue();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        void updatePositionIfDue();
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

function useCountryChangeBanner() {
  const { t } = useTranslation('discovery');
  const { currentCountry } = useMe();
  const { getCountryName } = useReferenceNames();
  const { showToast } = useToast();
  const announcedCountryRef = useRef(currentCountry);

  useEffect(() => {
    if (currentCountry && currentCountry !== announcedCountryRef.current) {
      announcedCountryRef.current = currentCountry;
      showToast(
        t('location.countryChanged', {
          flag: getCountryFlag(currentCountry),
          country: getCountryName(currentCountry),
        }),
        { kind: 'info' },
      );
    }
  }, [currentCountry, getCountryName, showToast, t]);
}

export function CountryUpdater() {
  usePositionUpdates();
  useCountryChangeBanner();
  return null;
}
