import type { ReportDetail, Resolution } from '@homefolk/contract';
import {
  DECISION_REASON_LIMITS,
  PENALTIES,
  PRESET_REASONS,
  SUSPENSION_DAY_LIMITS,
  type PresetReason,
} from '@homefolk/contract/rules/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow, TextField } from '../../ui';
import { FormSheet } from '../FormSheet';
import { LongTextField } from '../LongTextField';
import { RadioChips } from '../RadioChips';
import {
  createPenaltyForm,
  isProfileRemoval,
  parseSuspensionDays,
  toResolution,
  type PenaltyForm,
} from './penaltyForm';
import { ProfilePartsPicker } from './ProfilePartsPicker';

interface PenaltySheetProps {
  detail: ReportDetail;
  onResolve: (resolution: Resolution) => Promise<void>;
  onClose: () => void;
}

export function PenaltySheet({
  detail,
  onResolve,
  onClose,
}: PenaltySheetProps) {
  const { t } = useTranslation('safety');
  const getPresetText = (preset: PresetReason) => t(`presets.${preset}`);
  const [form, setForm] = useState(() =>
    createPenaltyForm(detail, getPresetText),
  );
  const updateForm = (changes: Partial<PenaltyForm>) =>
    setForm(current => ({ ...current, ...changes }));
  const resolution = toResolution(form);
  const photos = [detail.content, ...detail.revisions].flatMap(
    version => version?.media ?? [],
  );

  return (
    <FormSheet
      title={t('review.takeAction')}
      submitLabel={t(`actions.${form.action}`)}
      submitVariant="destructive"
      isValid={resolution !== undefined}
      hasTypedText={form.reason !== '' && !form.presetReason}
      onSubmit={async () => resolution && onResolve(resolution)}
      onClose={onClose}
    >
      <RadioChips
        label={t('penalty.action')}
        options={PENALTIES}
        value={form.action}
        getLabel={action => t(`actions.${action}`)}
        onChange={action => updateForm({ action })}
      />
      {form.action === 'suspend' && (
        <TextField
          label={t('penalty.days')}
          inputMode="numeric"
          value={form.daysText}
          error={
            parseSuspensionDays(form.daysText)
              ? null
              : t('penalty.daysError', SUSPENSION_DAY_LIMITS)
          }
          onChangeText={daysText => updateForm({ daysText })}
        />
      )}
      {form.action !== 'remove_content' && (
        <SwitchRow
          title={t('penalty.alsoRemove')}
          isOn={form.alsoRemoveContent}
          onChange={alsoRemoveContent => updateForm({ alsoRemoveContent })}
        />
      )}
      {isProfileRemoval(form) && (
        <ProfilePartsPicker
          photos={photos}
          value={form.profileParts}
          onChange={profileParts => updateForm({ profileParts })}
        />
      )}
      <RadioChips
        label={t('decision.reason')}
        options={PRESET_REASONS}
        value={form.presetReason}
        getLabel={preset => t(`reasons.${preset}`)}
        onChange={presetReason =>
          updateForm({ presetReason, reason: getPresetText(presetReason) })
        }
      />
      <LongTextField
        label={t('penalty.message', { name: detail.member.firstName })}
        value={form.reason}
        limits={DECISION_REASON_LIMITS}
        onChangeText={reason => updateForm({ reason, presetReason: undefined })}
      />
    </FormSheet>
  );
}
