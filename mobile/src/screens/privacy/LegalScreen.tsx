import {
  LEGAL_SECTIONS,
  type LegalSection,
} from '@homefolk/contract/rules/legal';
import { useTranslation } from 'react-i18next';
import { OperatorContact } from '../../components/privacy/OperatorContact';
import {
  Card,
  Header,
  Notice,
  Screen,
  SectionLabel,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation';

function SectionCard({ section }: { section: LegalSection }) {
  const { t } = useTranslation('legal');
  const paragraphs = t(`sections.${section}.text`).split('\n');

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t(`sections.${section}.heading`)}
      </Text>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation('legal');
  const { document } = route.params;

  return (
    <Screen isScrollable header={<Header title={t(`titles.${document}`)} />}>
      <Notice message={t(`summaries.${document}`)} />
      {LEGAL_SECTIONS[document].map(section => (
        <SectionCard key={section} section={section} />
      ))}
      <SectionLabel>{t('operator')}</SectionLabel>
      <OperatorContact />
    </Screen>
  );
}
