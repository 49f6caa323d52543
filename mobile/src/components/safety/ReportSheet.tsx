import type { MemberSummary } from '@homefolk/contract';
import {
  REPORT_COMMENT_LIMITS,
  REPORT_REASONS,
  type ReportReason,
  type ReportTargetType,
} from '@homefolk/contract/rules/safety';
import { getTextLengthError } from '@homefolk/contract/rules/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n';
import { useCreateReport } from '../../queries/safety/exclusions';
import {
  Button,
  Chip,
  ChipGroup,
  Notice,
  Sheet,
  SwitchRow,
  Text,
  TextField,
  useSheets,
  useToast,
} from '../ui';

export interface SafetyTarget {
  targetType: ReportTargetType;
  targetId: string;
  /** The member, or the author of the content. A group has none. */
  member?: Pick<MemberSummary, 'id' | 'firstName'> | null;
  /** Called after a report or a block, for a screen that must then close. */
  onHidden?: () => void;
}

interface ReportSheetProps extends SafetyTarget {
  canBlock: boolean;
  onClose: () => void;
}

export function ReportSheet({
  targetType,
  targetId,
  member,
  canBlock,
  onHidden,
  onClose,
}: ReportSheetProps) {
  const { t } = useTranslation('safety');
  const { confirmDiscard } = useSheets();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const report = useCreateReport();
  const [reason, setReason] = useState<ReportReason>();
  const [comment, setComment] = useState('');
  const [alsoBlock, setAlsoBlock] = useState(false);
  const { max } = REPORT_COMMENT_LIMITS;
  const isTooLong = getTextLengthError(comment, REPORT_COMMENT_LIMITS) !== null;

  function sendReport(selectedReason: ReportReason) {
    report.mutate(
      {
        body: {
          targetType,
          targetId,
          reason: selectedReason,
          comment,
          alsoBlock,
        },
      },
      {
        onSuccess() {
          onClose();
          onHidden?.();
          showToast(t('report.sent'), { kind: 'success' });
        },
      },
    );
  }

  async function requestClose() {
    if (!comment || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t(`report.titles.${targetType}`)}
      onRequestClose={requestClose}
      footer={
        <>
          {report.isError && (
            <Notice tone="alert" message={getErrorMessage(report.error)} />
          )}
          <Button
            label={t('report.send')}
            isDisabled={!reason || isTooLong}
            isLoading={report.isPending}
            onPress={() => reason && sendReport(reason)}
          />
        </>
      }
    >
      <Text color="inkSoft">
        {member
          ? t('report.introMember', { name: member.firstName })
          : t('report.intro')}
      </Text>
      <Text variant="label">{t('report.reason')}</Text>
      <ChipGroup label={t('report.reason')} role="radiogroup">
        {REPORT_REASONS.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('report.comment')}
        multiline
        value={comment}
        onChangeText={setComment}
        maxCharacters={max}
        error={isTooLong ? t('tooLong', { max }) : null}
      />
      {member && canBlock && (
        <SwitchRow
          title={t('report.alsoBlock', { name: member.firstName })}
          isOn={alsoBlock}
          onChange={setAlsoBlock}
        />
      )}
    </Sheet>
  );
}
