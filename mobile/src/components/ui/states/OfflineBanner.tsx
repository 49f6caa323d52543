import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../queries/useIsOnline';
import { useTheme } from '../../../theme';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Row
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.goldWash }]}
    >
      <Icon icon={WifiOff} size={15} color="gold" />
      <Text variant="secondaryStrong" color="gold">
        {t('offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingVertical: 6 },
});
