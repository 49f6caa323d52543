import type { ExcludedMember } from '@homefolk/contract';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import {
  useUndoExclusion,
  type ExclusionKind,
} from '../../queries/safety/exclusions';
import {
  Button,
  Card,
  IconButton,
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

  return (
    <Card role="group" aria-label={firstName}>
      <MemberRow
        member={{ firstName, avatarUrl: null, isVerified: false }}
        subtitle={formatDate(member.createdAt)}
        trailing={
          kind === 'blocked' && (
            <IconButton
              icon={Flag}
              color="inkSoft"
              label={t('report.action')}
              onPress={openReportSheet}
            />
          )
        }
      />
      <Button
        label={t(`${kind}.undo`)}
        variant="secondary"
        size="small"
        isLoading={undoExclusion.isPending}
        onPress={confirmUndo}
      />
    </Card>
  );
}
