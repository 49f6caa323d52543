import type { MemberProfile } from '@homefolk/contract';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReferenceNames } from '../../data';
import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Icon, MemberText, Row, Text } from '../ui';
import { useTraitLabels } from './profileTraits';
import { TagList } from './TagList';

function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row>
      <Icon icon={icon} size={18} color="inkSoft" />
      <MemberText align="start" color="inkSoft" style={styles.factText}>
        {text}
      </MemberText>
    </Row>
  );
}

function TagSection({ title, labels }: { title: string; labels: string[] }) {
  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      <TagList labels={labels} />
    </View>
  );
}

export function ProfileDetails({ profile }: { profile: MemberProfile }) {
  const { t } = useTranslation('connections');
  const { getCountryName } = useReferenceNames();
  const { formatYear } = useFormatters();
  const labels = useTraitLabels(profile);
  const { bio, profession, currentCountry, arrivalYear, bornHere } = profile;

  return (
    <>
      <Card>
        {bio ? <MemberText>{bio}</MemberText> : null}
        {profession ? <Fact icon={Briefcase} text={profession} /> : null}
        {currentCountry ? (
          <Fact
            icon={Globe}
            text={t('profile.currentCountry', {
              country: getCountryName(currentCountry),
            })}
          />
        ) : null}
        {arrivalYear ? (
          <Fact
            icon={CalendarDays}
            text={t('profile.arrivalYear', { year: formatYear(arrivalYear) })}
          />
        ) : null}
        {bornHere && <Fact icon={CalendarDays} text={t('profile.bornHere')} />}
      </Card>
      <Card style={styles.tagCard}>
        <TagSection title={t('profile.origin')} labels={labels.origin} />
        <TagSection title={t('profile.languages')} labels={labels.languages} />
        <TagSection
          title={t('profile.lookingFor')}
          labels={labels.lookingFor}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  factText: { flex: 1 },
  tagCard: { gap: spacing.lg },
  section: { gap: spacing.sm },
});
