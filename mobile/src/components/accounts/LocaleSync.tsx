import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device';
import { useLocale } from '../../i18n';
import { useIsOnline, useMe } from '../../queries';
import { useUpdateMe } from '../../queries/accounts/useUpdateMe';

/**
 * Sends this phone's language and time zone to the server, which uses them for pushes and daily caps.
 * A change of `me` does not trigger it: two phones that differ would overwrite each other endlessly.
 */
export function LocaleSync() {
  const me = useMe();
  const appLocale = useLocale();
  const isOnline = useIsOnline();
  const { info } = useDevice();
  const updateMe = useUpdateMe();

  const syncLocale = useEffectEvent(() => {
    const timeZone = info.getTimeZone();
    if (isOnline && (appLocale !== me.appLocale || timeZone !== me.timeZone)) {
      updateMe.mutate({ body: { appLocale, timeZone } });
    }
  });

  useEffect(() => {
    syncLocale();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        syncLocale();
      }
    });
    return () => subscription.remove();
  }, [appLocale, isOnline]);

  return null;
}
