import type {
  ProfileParts,
  ReportDetail,
  Resolution,
} from '@homefolk/contract';
import {
  DECISION_REASON_LIMITS,
  PRESET_REASONS,
  SUSPENSION_DAY_LIMITS,
  type Penalty,
  type PresetReason,
} from '@homefolk/contract/rules/moderation';
import type { ReportTargetType } from '@homefolk/contract/rules/safety';
import { foldDigits, getTextLengthError } from '@homefolk/contract/rules/text';

export interface PenaltyForm {
  targetType: ReportTargetType;
  action: Penalty;
  daysText: string;
  alsoRemoveContent: boolean;
  profileParts: ProfileParts;
  reason: string;
  /** Set while `reason` is the unedited text of this preset. */
  presetReason: PresetReason | undefined;
}

/** Starts at the mildest penalty that fits the target, with the reason that the reporter gave. */
export function createPenaltyForm(
  report: Pick<ReportDetail, 'targetType' | 'reason'>,
  getPresetText: (preset: PresetReason) => string,
): PenaltyForm {
  const isProfile = report.targetType === 'user';
  const presetReason = PRESET_REASONS.find(preset => preset === report.reason);
  return {
    targetType: report.targetType,
    action: isProfile ? 'warn' : 'remove_content',
    daysText: '7',
    alsoRemoveContent: !isProfile,
    profileParts: { photoKeys: [], bio: false },
    reason: presetReason ? getPresetText(presetReason) : '',
    presetReason,
  };
}

/** Returns undefined unless `text` is a whole number of days within the limits, in digits of any script. */
export function parseSuspensionDays(text: string): number | undefined {
  const digits = foldDigits(text).trim();
  const days = Number(digits);
  const { min, max } = SUSPENSION_DAY_LIMITS;
  return /^\d+$/.test(digits) && days >= min && days <= max ? days : undefined;
}

export function isProfileRemoval(form: PenaltyForm): boolean {
  return (
    form.targetType === 'user' &&
    (form.action === 'remove_content' || form.alsoRemoveContent)
  );
}

/** Returns undefined while the form is incomplete. */
export function toResolution(form: PenaltyForm): Resolution | undefined {
  const { action, reason, presetReason, alsoRemoveContent } = form;
  const profileParts = isProfileRemoval(form) ? form.profileParts : undefined;
  const isNothingPicked =
    profileParts?.photoKeys.length === 0 && !profileParts.bio;
  if (isNothingPicked || getTextLengthError(reason, DECISION_REASON_LIMITS)) {
    return undefined;
  }
  const fields = { reason, presetReason, alsoRemoveContent, profileParts };
  if (action !== 'suspend') {
    return { ...fields, action };
  }
  const days = parseSuspensionDays(form.daysText);
  return days === undefined ? undefined : { ...fields, action, days };
}
