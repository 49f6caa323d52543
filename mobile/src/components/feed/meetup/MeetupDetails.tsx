import type { Meetup } from '@homefolk/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { Icon, MemberText, Row, Text, Touchable } from '../../ui';

interface MeetupDetailsProps {
  postId: string;
  meetup: Meetup;
}

/** The place and the number of guests. */
export function MeetupDetails({ postId, meetup }: MeetupDetailsProps) {
  const { t } = useTranslation('feed');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { place, goingCount, limit, viewerStatus } = meetup;
  const canListGuests = viewerStatus === 'host' || viewerStatus === 'going';

  const guestRow = (
    <Row style={[styles.row, styles.dividedRow, { borderColor: colors.line }]}>
      <Icon icon={Users} size={18} color="brand" />
      <Text variant="chip" style={styles.text}>
        {limit === null
          ? t('meetup.goingCount', { total: goingCount })
          : t('meetup.goingOfLimit', { total: goingCount, limit })}
      </Text>
      {canListGuests && <Icon icon={ChevronRight} size={18} color="inkSoft" />}
    </Row>
  );

  return (
    <View style={[styles.details, { borderColor: colors.line }]}>
      <Row style={styles.row}>
        <Icon
          icon={place ? MapPin : Lock}
          size={18}
          color={place ? 'brand' : 'inkSoft'}
        />
        {place ? (
          <MemberText
            variant="chip"
            align="start"
            hasLinks
            selectable
            style={styles.text}
          >
            {place}
          </MemberText>
        ) : (
          <Text variant="chip" color="inkSoft" style={styles.text}>
            {t('meetup.placeHidden')}
          </Text>
        )}
      </Row>
      {canListGuests ? (
        <Touchable
          onPress={() =>
            navigation.navigate('MeetupGuests', { postId, status: 'going' })
          }
        >
          {guestRow}
        </Touchable>
      ) : (
        guestRow
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { borderWidth: 1, borderRadius: radii.field },
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  dividedRow: { borderTopWidth: 1 },
  text: { flex: 1 },
});
