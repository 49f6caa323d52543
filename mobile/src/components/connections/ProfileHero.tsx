import type { MemberProfile } from '@homefolk/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import {
  Avatar,
  Card,
  Icon,
  Row,
  Skeleton,
  SkeletonGroup,
  Text,
  VerifiedMark,
} from '../ui';
import { PhotoPager, PROFILE_PHOTO_ASPECT_RATIO } from './PhotoPager';

export function ProfileHero({ profile }: { profile: MemberProfile }) {
  const { t } = useTranslation(['connections', 'discovery']);
  const { colors } = useTheme();
  const { firstName, age, photos, distanceBand, mutualConnectionCount } =
    profile;
  const facts = [
    distanceBand && t(`discovery:distanceBands.${distanceBand}`),
    mutualConnectionCount > 0 &&
      t('profile.mutualCount', { count: mutualConnectionCount }),
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <View style={styles.photo}>
        {photos.length > 0 ? (
          <PhotoPager key={`${profile.id}:${photos.length}`} photos={photos} />
        ) : (
          <View style={[styles.noPhoto, { backgroundColor: colors.brandWash }]}>
            <Avatar name={firstName} size={112} />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Row gap="xs">
          <Text variant="heading" role="heading" style={styles.shrink}>
            {t('discovery:card.nameAndAge', { name: firstName, age })}
          </Text>
          {profile.isVerified && <VerifiedMark />}
        </Row>
        {facts.length > 0 && (
          <Row gap="xs">
            <Icon icon={MapPin} size={14} color="brand" />
            <Text variant="secondaryStrong" color="brand" style={styles.shrink}>
              {facts.join(' · ')}
            </Text>
          </Row>
        )}
      </View>
    </Card>
  );
}

export function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <View style={styles.photo}>
          <Skeleton height="auto" radius={0} style={styles.skeletonPhoto} />
        </View>
        <View style={[styles.caption, styles.skeletonCaption]}>
          <Skeleton width="50%" height={20} />
          <Skeleton width="70%" />
        </View>
      </Card>
      <Card>
        <Skeleton />
        <Skeleton width="90%" />
        <Skeleton width="55%" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  photo: {
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    overflow: 'hidden',
  },
  noPhoto: { alignItems: 'center', paddingVertical: spacing.xxl },
  caption: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shrink: { flexShrink: 1 },
  skeletonPhoto: { aspectRatio: PROFILE_PHOTO_ASPECT_RATIO },
  skeletonCaption: { gap: spacing.md },
});
