import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SignInButtons } from '../../components/accounts/signIn/SignInButtons';
import { WelcomePortraits } from '../../components/accounts/signIn/WelcomePortraits';
import { TextLink } from '../../components/shared/TextLink';
import { usePreferenceSheets } from '../../components/accounts/usePreferenceSheets';
import { Row, Screen, Text } from '../../components/ui';
import { LOCALE_DETAILS, useLocale } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { spacing } from '../../theme';

/** On a shorter window, the portraits shrink so that the buttons stay in view. */
const TALL_WINDOW_HEIGHT = 760;
const COMPACT_PORTRAITS_WIDTH = 190;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('accounts');
  const { width, height } = useWindowDimensions();
  const { nativeName } = LOCALE_DETAILS[useLocale()];
  const { showLanguageSheet } = usePreferenceSheets();
  const portraitsWidth =
    height < TALL_WINDOW_HEIGHT
      ? COMPACT_PORTRAITS_WIDTH
      : width - 2 * spacing.gutter;

  return (
    <Screen isScrollable contentStyle={styles.content}>
      <View style={styles.portraits}>
        <WelcomePortraits maxWidth={portraitsWidth} />
      </View>
      <View style={styles.brand}>
        <Text variant="hero" role="heading">
          {t('welcome.name')}
        </Text>
        <Text variant="heading" color="inkSoft" style={styles.tagline}>
          {t('welcome.tagline')}
        </Text>
      </View>
      <SignInButtons />
      <Row canWrap style={styles.links}>
        <TextLink
          icon={Languages}
          label={nativeName}
          aria-label={t('welcome.currentLanguage', { language: nativeName })}
          onPress={showLanguageSheet}
        />
        <TextLink
          label={t('welcome.terms')}
          onPress={() => navigation.navigate('Legal', { document: 'rules' })}
        />
        <TextLink
          label={t('welcome.privacy')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  portraits: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  brand: { marginBottom: spacing.md },
  tagline: { fontWeight: '500' },
  links: { justifyContent: 'center' },
});
