import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useOutbox, useOutboxEntries } from '../../queries';
import { receiptSender } from '../../queries/premium/receiptSender';
import { Button, Notice, Row } from '../ui';

/** Shows each purchase that the server has not confirmed. */
export function ReceiptNotices() {
  const { t } = useTranslation(['premium', 'common', 'errors']);
  const { retry, discard } = useOutbox(receiptSender);

  return useOutboxEntries(receiptSender).map(
    ({ clientId, status, errorCode }) =>
      status === 'failed' ? (
        <Notice
          key={clientId}
          tone="alert"
          message={t(`errors:${errorCode ?? 'invalid_receipt'}`)}
        >
          <Row canWrap>
            <Button
              size="small"
              variant="secondary"
              label={t('common:retry')}
              onPress={() => retry(clientId)}
            />
            <Button
              size="small"
              variant="secondary"
              label={t('common:close')}
              onPress={() => discard(clientId)}
            />
          </Row>
        </Notice>
      ) : (
        <Notice
          key={clientId}
          tone="gold"
          icon={Clock}
          message={t('confirming')}
        />
      ),
  );
}
