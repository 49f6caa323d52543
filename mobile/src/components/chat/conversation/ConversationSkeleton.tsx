import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../theme';
import { Skeleton, SkeletonGroup } from '../../ui';

const BUBBLE_WIDTHS = [220, 160, 180, 230, 140];

export function ConversationSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonGroup>
        {BUBBLE_WIDTHS.map((width, index) => (
          <View key={width} style={index % 2 === 1 && styles.own}>
            <Skeleton width={width} height={52} radius={radii.bubble} />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg },
  own: { alignItems: 'flex-end' },
});
