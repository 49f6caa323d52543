import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Notice, SettingsCard, SwitchRow } from '../../ui';

interface JoinAnnouncementChoiceProps {
  /** Null until the member chooses. */
  value: boolean | null;
  isAdult: boolean;
  onChange: (announcesJoin: boolean) => void;
}

/** An adult gets a switch that starts on. A minor gets a safety note and no default. */
export function JoinAnnouncementChoice({
  value,
  isAdult,
  onChange,
}: JoinAnnouncementChoiceProps) {
  const { t } = useTranslation('accounts');

  if (isAdult) {
    return (
      <SettingsCard>
        <SwitchRow
          icon={Megaphone}
          title={t('onboarding.announceJoin')}
          isOn={value ?? true}
          onChange={onChange}
        />
      </SettingsCard>
    );
  }
  return (
    <>
      <Notice
        tone="gold"
        icon={ShieldCheck}
        title={t('onboarding.safetyTitle')}
        message={t('onboarding.safetyMessage')}
      />
      <SettingsCard>
        <ChoiceRow
          role="radio"
          title={t('onboarding.announceJoin')}
          isSelected={value === true}
          onPress={() => onChange(true)}
        />
        <ChoiceRow
          role="radio"
          title={t('onboarding.joinQuietly')}
          isSelected={value === false}
          onPress={() => onChange(false)}
        />
      </SettingsCard>
    </>
  );
}
