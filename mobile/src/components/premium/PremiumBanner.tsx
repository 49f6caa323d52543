import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon, Row, Text } from '../ui';

interface PremiumBannerProps {
  title: string;
  message?: string;
}

export function PremiumBanner({ title, message }: PremiumBannerProps) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors.goldWash }]}>
      <View style={[styles.crown, { backgroundColor: colors.gold }]}>
        <Icon icon={Crown} size={26} color="goldWash" />
      </View>
      <View style={styles.text}>
        <Text variant="title" color="gold">
          {title}
        </Text>
        {message ? (
          <Text variant="chip" color="gold">
            {message}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.card },
  crown: { padding: spacing.md, borderRadius: radii.pill },
  text: { flex: 1 },
});
