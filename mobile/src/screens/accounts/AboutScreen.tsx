import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StepHeading } from '../../components/accounts/StepHeading';
import {
  Header,
  Icon,
  Screen,
  SectionLabel,
  SettingsCard,
  SettingsRow,
  StatusBadge,
  useToast,
} from '../../components/ui';
import { useDevice } from '../../device';

const CREDITS = [
  {
    subject: 'cities',
    source: 'GeoNames · CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    subject: 'names',
    source: 'Unicode CLDR · Unicode License v3',
    url: 'https://cldr.unicode.org',
  },
  {
    subject: 'borders',
    source: 'country-coder · ISC',
    url: 'https://github.com/rapideditor/country-coder',
  },
  {
    subject: 'drawings',
    source: 'Open Peeps, Pablo Stanley · CC0',
    url: 'https://www.openpeeps.com',
  },
  { subject: 'icons', source: 'Lucide · ISC', url: 'https://lucide.dev' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation('accounts');
  const { info, links } = useDevice();
  const { showError } = useToast();

  return (
    <Screen isScrollable header={<Header title={t('about.title')} />}>
      <StepHeading title={t('welcome.name')} subtitle={t('welcome.tagline')} />
      <StatusBadge label={t('about.version', { version: info.appVersion })} />
      <SectionLabel>{t('about.creditsSection')}</SectionLabel>
      <SettingsCard>
        {CREDITS.map(({ subject, source, url }) => (
          <SettingsRow
            key={subject}
            title={t(`about.credits.${subject}`)}
            subtitle={source}
            trailing={<Icon icon={ExternalLink} size={18} color="inkSoft" />}
            onPress={() => links.openUrl(url).catch(showError)}
          />
        ))}
      </SettingsCard>
    </Screen>
  );
}
