import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../../i18n';
import { spacing, useTheme } from '../../../theme';
import { Button } from '../controls/Button';
import { Text } from '../text/Text';

interface PagedListFooterProps {
  isLoading: boolean;
  error: unknown;
  onRetry: () => void;
}

export function PagedListFooter({
  isLoading,
  error,
  onRetry,
}: PagedListFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();

  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.brand}
        style={styles.footer}
      />
    );
  }
  return error ? (
    <View style={styles.footer}>
      <Text variant="secondary" align="center">
        {getErrorMessage(error)}
      </Text>
      <Button
        label={t('retry')}
        variant="plain"
        size="small"
        onPress={onRetry}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.lg },
});
