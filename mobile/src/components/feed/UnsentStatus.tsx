import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOutbox, type OutboxSender } from '../../queries';
import type { OutboxEntry } from '../../state/outbox/outboxEntry';
import { Button, Icon, Notice, Row, Text } from '../ui';
import { useConfirmDraftDiscard } from './useConfirmDraftDiscard';

interface UnsentStatusProps<Payload> {
  sender: OutboxSender<Payload>;
  entry: OutboxEntry<Payload>;
  /** Offered once the entry has failed. */
  onEdit?: () => void;
}

/** The state of a post or comment in the outbox, with Retry and Discard. */
export function UnsentStatus<Payload>({
  sender,
  entry,
  onEdit,
}: UnsentStatusProps<Payload>) {
  const { t } = useTranslation(['feed', 'common', 'errors']);
  const confirmDraftDiscard = useConfirmDraftDiscard();
  const { retry, discard } = useOutbox(sender);
  const { clientId, status, errorCode } = entry;
  const hasFailed = status === 'failed';
  const canRetry = hasFailed || (status === 'pending' && errorCode !== null);

  async function discardEntry() {
    if (await confirmDraftDiscard()) {
      discard(clientId);
    }
  }

  return (
    <>
      {hasFailed && (
        <Notice
          tone="alert"
          icon={CircleAlert}
          title={t('unsent.failed')}
          message={t(`errors:${errorCode ?? 'unknown'}`)}
        />
      )}
      <Row canWrap gap="xs" style={styles.actions}>
        {!hasFailed && (
          <Row gap="xs" style={styles.progress}>
            <Icon icon={Clock} size={15} color="inkSoft" />
            <Text variant="secondary">
              {status === 'pending' ? t('unsent.waiting') : t('unsent.sending')}
            </Text>
          </Row>
        )}
        <Button
          label={t('common:discard')}
          variant="plain"
          size="small"
          onPress={discardEntry}
        />
        {hasFailed && onEdit && (
          <Button
            label={t('common:edit')}
            variant="plain"
            size="small"
            onPress={onEdit}
          />
        )}
        {canRetry && (
          <Button
            label={t('common:retry')}
            variant="tonal"
            size="small"
            onPress={() => retry(clientId)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
  progress: { flexGrow: 1 },
});
