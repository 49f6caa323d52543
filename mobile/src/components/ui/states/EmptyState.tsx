import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../../theme';
import { BadgedAvatar } from '../display/BadgedAvatar';
import { IconTile } from '../display/IconTile';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** For a state of a member. The icon becomes a badge on their portrait. */
  avatar?: { name: string; url?: string | null };
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  avatar,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      {avatar ? (
        <BadgedAvatar {...avatar} icon={icon} tone={tone} />
      ) : (
        <IconTile icon={icon} tone={tone} size={72} />
      )}
      <Text
        variant="heading"
        role="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text color="inkSoft" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 300,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
