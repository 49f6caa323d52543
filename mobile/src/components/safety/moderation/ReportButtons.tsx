import type { ReportDetail, Resolution } from '@homefolk/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invalidateResources } from '../../../queries';
import { useResolveReport } from '../../../queries/safety/moderation';
import { isApiError } from '../../../services/apiError';
import { ButtonPair, useSheets, useToast } from '../../ui';
import { PenaltySheet } from './PenaltySheet';

interface ReportButtonsProps {
  detail: ReportDetail;
  onResolved: () => void;
}

/** The buttons under an open report. */
export function ReportButtons({ detail, onResolved }: ReportButtonsProps) {
  const { t } = useTranslation('safety');
  const queryClient = useQueryClient();
  const { confirm, showSheet } = useSheets();
  const { showToast, showError } = useToast();
  const mutation = useResolveReport();

  async function resolveReport(resolution: Resolution) {
    try {
      await mutation.mutateAsync({
        params: { id: detail.id },
        body: { ...resolution, lastReportedAt: detail.reports[0]?.createdAt },
      });
      showToast(t(`events.${resolution.action}`));
      onResolved();
    } catch (error) {
      if (!isApiError(error, 'already_resolved')) {
        throw error;
      }
      // The screen stays on this report, and shows the other moderator's decision.
      invalidateResources(queryClient, ['moderation']);
      showError(error);
    }
  }

  async function confirmDismissal() {
    const isConfirmed = await confirm({
      title: t('review.dismissTitle'),
      message: t('review.dismissMessage', { name: detail.member.firstName }),
      confirmLabel: t('actions.dismiss'),
    });
    if (isConfirmed) {
      await resolveReport({ action: 'dismiss', reason: '' }).catch(showError);
    }
  }

  function openPenaltySheet() {
    void showSheet(close => (
      <PenaltySheet detail={detail} onResolve={resolveReport} onClose={close} />
    ));
  }

  return (
    <ButtonPair
      secondary={{
        label: t('actions.dismiss'),
        isLoading: mutation.isPending,
        onPress: confirmDismissal,
      }}
      primary={{
        label: t('review.takeAction'),
        isDisabled: mutation.isPending,
        onPress: openPenaltySheet,
      }}
    />
  );
}
