import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device';
import { useRequestNotificationPermission } from '../../queries/notifications/permission';
import { Button, Card, IconTile, Row, Text, useToast } from '../ui';

/** Says that the phone blocks notifications. After a refusal, only its settings can allow them. */
export function PermissionNotice() {
  const { t } = useTranslation(['notifications', 'common']);
  const { links } = useDevice();
  const { showError } = useToast();
  const { mutate: requestPermission, data: result } =
    useRequestNotificationPermission();
  const isDenied = result === 'denied';

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={BellOff} tone="gold" />
        <Text aria-live="polite" style={styles.message}>
          {t(isDenied ? 'permission.denied' : 'permission.off')}
        </Text>
      </Row>
      {isDenied ? (
        <Button
          variant="tonal"
          size="small"
          label={t('common:openSettings')}
          onPress={() => links.openSettings().catch(showError)}
        />
      ) : (
        <Button
          variant="tonal"
          size="small"
          label={t('permission.turnOn')}
          onPress={() => requestPermission(undefined, { onError: showError })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
