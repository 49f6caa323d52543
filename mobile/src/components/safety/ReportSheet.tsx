import type { MemberSummary, ReportInput } from '@homefolk/contract';
import {
  REPORT_COMMENT_LIMITS,
  REPORT_REASONS,
  type ReportReason,
} from '@homefolk/contract/rules/safety';
import { getTextLengthError } from '@homefolk/contract/rules/text';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateReport } from '../../queries/safety/exclusions';
import { SwitchRow, Text, useToast } from '../ui';
import { FormSheet } from './FormSheet';
import { LongTextField } from './LongTextField';
import { RadioChips } from './RadioChips';

export interface SafetyTarget {
  targetType: ReportInput['targetType'];
  targetId: string;
  /** The member, or the author of the content. Without one, Block is not offered. */
  member?: Pick<MemberSummary, 'id' | 'firstName'> | null;
  /** Called after a report or a block, for a screen that must then close. */
  onHidden?: () => void;
}

interface ReportSheetProps extends SafetyTarget {
  onClose: () => void;
}

export function ReportSheet({
  targetType,
  targetId,
  member,
  onHidden,
  onClose,
}: ReportSheetProps) {
  const { t } = useTranslation('safety');
  const { showToast } = useToast();
  const createReport = useCreateReport(member?.id);
  const [reason, setReason] = useState<ReportReason>();
  const [comment, setComment] = useState('');
  const [alsoBlock, setAlsoBlock] = useState(false);

  async function sendReport() {
    if (reason) {
      await createReport.mutateAsync({
        body: { targetType, targetId, reason, comment, alsoBlock },
      });
      onHidden?.();
      showToast(t('report.sent'));
    }
  }

  return (
    <FormSheet
      title={t(
        `report.titles.${targetType === 'channel' ? 'user' : targetType}`,
      )}
      submitLabel={t('report.send')}
      isValid={
        reason !== undefined &&
        !getTextLengthError(comment, REPORT_COMMENT_LIMITS)
      }
      hasTypedText={comment !== ''}
      onSubmit={sendReport}
      onClose={onClose}
    >
      <Text color="inkSoft">
        {member
          ? t('report.introMember', { name: member.firstName })
          : t('report.intro')}
      </Text>
      <RadioChips
        label={t('report.reason')}
        options={REPORT_REASONS}
        value={reason}
        getLabel={option => t(`reasons.${option}`)}
        onChange={setReason}
      />
      <LongTextField
        label={t('report.comment')}
        value={comment}
        limits={REPORT_COMMENT_LIMITS}
        onChangeText={setComment}
      />
      {member && (
        <SwitchRow
          icon={Ban}
          tone="neutral"
          title={t('report.alsoBlock', { name: member.firstName })}
          isOn={alsoBlock}
          onChange={setAlsoBlock}
        />
      )}
    </FormSheet>
  );
}
