import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface TextLinkProps {
  label: string;
  'aria-label'?: string;
  icon?: LucideIcon;
  color?: ColorName;
  onPress: () => void;
}

/** A small text button with a full-size touch target. */
export function TextLink({
  label,
  icon,
  color = 'inkSoft',
  ...props
}: TextLinkProps) {
  return (
    <Touchable {...props} style={styles.link}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="chip" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
