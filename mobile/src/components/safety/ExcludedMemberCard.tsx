import type { ExcludedMember } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import {
  useUndoExclusion,
  type ExclusionKind,
} from '../../queries/safety/exclusions';
import {
  ButtonPair,
  Button,
  Card,
  type ButtonProps,
  MemberRow,
  useSheets,
  useToast,
} from '../ui';
import { ReportSheet } from './ReportSheet';

interface ExcludedMemberCardProps {
  kind: ExclusionKind;
  member: ExcludedMember;
}

export function ExcludedMemberCard({ kind, member }: ExcludedMemberCardProps) {
  const { t } = useTranslation(['safety', 'chat']);
  const { formatDate } = useFormatters();
  const { confirm, showSheet } = useSheets();
  const { showError } = useToast();
  const undoExclusion = useUndoExclusion(kind);
  const firstName = member.firstName ?? t('chat:memberUnavailable');

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: t(`${kind}.confirmTitle`),
      message: t(`${kind}.confirmMessage`),
      confirmLabel: t(`${kind}.undo`),
    });
    if (isConfirmed) {
      undoExclusion.mutate(
        { params: { userId: member.id } },
        { onError: showError },
      );
    }
  }

  function openReportSheet() {
    void showSheet(close => (
      <ReportSheet targetType="user" targetId={member.id} onClose={close} />
    ));
  }

  const undoButton: ButtonProps = {
    label: t(`${kind}.undo`),
    variant: 'tonal',
    size: 'small',
    isLoading: undoExclusion.isPending,
    onPress: confirmUndo,
  };
  const reportButton: ButtonProps = {
    label: t('report.action'),
    size: 'small',
    onPress: openReportSheet,
  };

  return (
    <Card role="group" aria-label={firstName}>
      <MemberRow
        member={{ firstName, avatarUrl: null, isVerified: false }}
        subtitle={formatDate(member.createdAt)}
      />
      {kind === 'blocked' ? (
        <ButtonPair secondary={reportButton} primary={undoButton} />
      ) : (
        <Button {...undoButton} />
      )}
    </Card>
  );
}
