import { APP_LOCALES } from '@homefolk/contract/rules/locales';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LOCALE_DETAILS } from '../../i18n';
import { usePreferences } from '../../state/usePreferences';
import type { Appearance } from '../../theme';
import { ChoiceRow, Sheet, useSheets } from '../ui';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

interface Choice<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function usePreferenceSheets() {
  const { t } = useTranslation('accounts');
  const { showSheet } = useSheets();
  const { locale, appearance, setLocale, setAppearance } = usePreferences();

  function showChoice<Value extends string>(choice: Choice<Value>) {
    showSheet(close => (
      <Sheet title={choice.title}>
        <View role="radiogroup" aria-label={choice.title}>
          {choice.values.map(value => (
            <ChoiceRow
              key={value}
              role="radio"
              title={choice.getLabel(value)}
              isSelected={value === choice.selectedValue}
              onPress={() => {
                close();
                choice.onSelect(value);
              }}
            />
          ))}
        </View>
      </Sheet>
    ));
  }

  return {
    showLanguageSheet: () =>
      showChoice({
        title: t('language'),
        values: APP_LOCALES,
        selectedValue: locale,
        getLabel: value => LOCALE_DETAILS[value].nativeName,
        onSelect: setLocale,
      }),
    showAppearanceSheet: () =>
      showChoice({
        title: t('appearance.title'),
        values: APPEARANCES,
        selectedValue: appearance,
        getLabel: value => t(`appearance.options.${value}`),
        onSelect: setAppearance,
      }),
  };
}
