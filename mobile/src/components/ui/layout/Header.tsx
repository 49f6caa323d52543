import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';

interface HeaderProps {
  title?: string;
  /** Takes the place of the title. */
  children?: ReactNode;
  actions?: ReactNode;
  backButton?: 'back' | 'close' | 'none';
  hasDivider?: boolean;
  /** Defaults to going back in the enclosing navigator. */
  onBack?: () => void;
}

/** The header of an inner screen. */
export function Header({
  title,
  children,
  actions,
  backButton = 'back',
  hasDivider = true,
  onBack,
}: HeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useContext(NavigationContext);
  // Equal sides keep the title centred.
  const spacer = <View style={styles.side} />;
  const sideStyle = [styles.side, !children && styles.balancedSide];

  return (
    <View
      style={[
        styles.header,
        hasDivider && styles.divided,
        { borderColor: colors.line },
      ]}
    >
      <View style={sideStyle}>
        {backButton === 'none' ? (
          spacer
        ) : (
          <IconButton
            icon={backButton === 'close' ? X : ChevronLeft}
            label={t(backButton)}
            onPress={onBack ?? (() => navigation?.goBack())}
          />
        )}
      </View>
      {children ? (
        <View style={styles.content}>{children}</View>
      ) : (
        <Text
          variant="title"
          role={title ? 'heading' : undefined}
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[sideStyle, styles.actions]}>{actions || spacer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  divided: { borderBottomWidth: 1 },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.touchTarget,
  },
  balancedSide: { flexGrow: 1 },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  content: { flex: 1 },
});
