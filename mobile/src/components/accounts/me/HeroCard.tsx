import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCountryFlag, useReferenceNames } from '../../../data';
import { useAppNavigation } from '../../../navigation';
import { useMe } from '../../../queries';
import { spacing } from '../../../theme';
import { Avatar, Card, Icon, Row, Text, VerifiedMark } from '../../ui';

function joinLabels(labels: (string | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}

export function HeroCard() {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const me = useMe();
  const { getCountryName, getCultureTagName } = useReferenceNames();
  const { firstName, age, homeCountry, currentCountry } = me;
  const nameAndAge = t('me.nameAndAge', { name: firstName, age });

  return (
    <Card
      aria-label={joinLabels([nameAndAge, t('editProfile.title')])}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.card}
    >
      <Avatar name={firstName} url={me.photos[0]?.thumbnailUrl} size={64} />
      <View style={styles.details}>
        <Row gap="xs">
          <Text variant="heading" style={styles.name}>
            {nameAndAge}
          </Text>
          {me.verification === 'approved' && <VerifiedMark />}
        </Row>
        <Text variant="secondaryStrong" color="brand" numberOfLines={2}>
          {joinLabels([
            homeCountry &&
              `${getCountryFlag(homeCountry)} ${getCountryName(homeCountry)}`,
            ...me.cultureTags.map(tag => getCultureTagName(tag)),
          ])}
        </Text>
        <Text variant="secondary">
          {joinLabels([
            me.city,
            currentCountry && getCountryName(currentCountry),
          ])}
        </Text>
      </View>
      <Icon icon={Pencil} size={20} color="inkSoft" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.xl },
  name: { flexShrink: 1 },
  details: { flex: 1 },
});
