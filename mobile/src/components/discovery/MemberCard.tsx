import type { DiscoverCard } from '@homefolk/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useReferenceNames } from '../../data';
import { useAppNavigation } from '../../navigation';
import { useIsOnline } from '../../queries';
import { radii, spacing, useTheme } from '../../theme';
import {
  Avatar,
  Card,
  Icon,
  Row,
  Skeleton,
  SkeletonGroup,
  StatusBadge,
  Text,
  VerifiedMark,
} from '../ui';

const SKELETON_ROW_COUNT = 3;

function MemberPhoto({ firstName, photoUrl }: DiscoverCard) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.photo, { backgroundColor: colors.brandWash }]}>
      <Avatar name={firstName} size={72} />
      {photoUrl !== null && (
        // The key clears a recycled card's photo, and reloads a photo that failed offline.
        <Image
          key={`${isOnline} ${photoUrl}`}
          source={{ uri: photoUrl }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function MemberCardContent({ card }: { card: DiscoverCard }) {
  const { t } = useTranslation('discovery');
  const navigation = useAppNavigation();
  const { getLanguageName } = useReferenceNames();

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Profile', { memberId: card.id })}
    >
      <MemberPhoto {...card} />
      <View style={styles.details}>
        <Row gap="xs">
          <Text variant="rowTitle" numberOfLines={2} style={styles.shrinkable}>
            {t('card.nameAndAge', { name: card.firstName, age: card.age })}
          </Text>
          {card.isVerified && <VerifiedMark />}
        </Row>
        <Row gap="xs">
          <Icon icon={MapPin} size={13} color="brand" />
          <Text
            variant="secondaryStrong"
            color="brand"
            style={styles.shrinkable}
          >
            {t(`distanceBands.${card.distanceBand}`)}
          </Text>
        </Row>
        <Text variant="secondary" numberOfLines={1}>
          {card.languages.map(getLanguageName).join(' · ')}
        </Text>
      </View>
      {card.isBoosted && (
        <StatusBadge
          tone="gold"
          icon={Zap}
          label={t('card.boosted')}
          style={styles.boostBadge}
        />
      )}
    </Card>
  );
}

export const MemberCard = memo(MemberCardContent);

function MemberCardSkeleton() {
  return (
    <Card style={[styles.card, styles.skeletonCard]}>
      <View style={styles.photo}>
        <Skeleton height="100%" radius={0} />
      </View>
      <View style={[styles.details, styles.skeletonDetails]}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="50%" height={12} />
        <Skeleton width="60%" height={12} />
      </View>
    </Card>
  );
}

export function MemberGridSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <Row key={rowIndex} gap="md">
          <MemberCardSkeleton />
          <MemberCardSkeleton />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  photo: {
    aspectRatio: 1.03,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    overflow: 'hidden',
  },
  details: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 14 },
  shrinkable: { flexShrink: 1 },
  boostBadge: { position: 'absolute', top: 10, start: 10 },
  skeletonCard: { flexBasis: 0 },
  skeletonDetails: { gap: spacing.sm },
});
