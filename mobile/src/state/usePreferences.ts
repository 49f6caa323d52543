import type { AppLocale } from '@homefolk/contract/rules/locales';
import { useLocale } from '../i18n';
import type { Appearance } from '../theme';
import { preferencesChanged } from './preferencesSlice';
import { useAppDispatch, useAppSelector } from './store';

export function usePreferences() {
  const dispatch = useAppDispatch();
  return {
    locale: useLocale(),
    appearance: useAppSelector(state => state.preferences.appearance),
    setLocale(locale: AppLocale) {
      dispatch(preferencesChanged({ locale }));
    },
    setAppearance(appearance: Appearance) {
      dispatch(preferencesChanged({ appearance }));
    },
  };
}
