import type { PenaltyNotice } from '@homefolk/contract';
import { APPEAL_TEXT_LIMITS } from '@homefolk/contract/rules/moderation';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../queries';
import { Button, useSheets } from '../ui';
import { StatementSheet } from './StatementSheet';

export function canAppeal(notice: PenaltyNotice): boolean {
  return !notice.appeal && !notice.liftedAt;
}

export function AppealButton({ noticeId }: { noticeId: string }) {
  const { t } = useTranslation('safety');
  const api = useApi();
  const { showSheet } = useSheets();

  function openAppealSheet() {
    void showSheet(close => (
      <StatementSheet
        title={t('appeal.title')}
        message={t('appeal.message')}
        label={t('appeal.label')}
        submitLabel={t('appeal.send')}
        limits={APPEAL_TEXT_LIMITS}
        sendText={text =>
          api.request('POST /notices/:id/appeal', {
            params: { id: noticeId },
            body: { text },
          })
        }
        onClose={close}
      />
    ));
  }

  return (
    <Button label={t('appeal.action')} icon={Scale} onPress={openAppealSheet} />
  );
}
