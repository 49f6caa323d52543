import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES, useTheme, type Tone } from '../../../theme';
import { Avatar } from './Avatar';
import { Icon } from './Icon';

interface BadgedAvatarProps {
  name: string;
  url?: string | null;
  icon: LucideIcon;
  tone?: Tone;
}

/** A large portrait in a tinted ring, with an icon for the state of that member. */
export function BadgedAvatar({
  name,
  url,
  icon,
  tone = 'brand',
}: BadgedAvatarProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.ring, { backgroundColor: colors[background] }]}>
      <Avatar name={name} url={url} size={140} />
      <View
        style={[
          styles.badge,
          { backgroundColor: colors[foreground], borderColor: colors.canvas },
        ]}
      >
        <Icon icon={icon} size={26} color={background} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: spacing.lg, borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    padding: spacing.md,
    borderWidth: 4,
    borderRadius: radii.pill,
  },
});
