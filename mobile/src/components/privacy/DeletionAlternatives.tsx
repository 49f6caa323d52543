import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { MeContext } from '../../queries/useMe';
import { SectionLabel, SettingsCard, SettingsRow } from '../ui';

export function DeletionAlternatives() {
  const { t } = useTranslation(['privacy', 'accounts']);
  const { navigate } = useAppNavigation();
  const canPause = useContext(MeContext)?.isOnboarded;

  return (
    <>
      <SectionLabel>{t('deletion.alternativesSection')}</SectionLabel>
      <SettingsCard>
        {canPause && (
          <SettingsRow
            icon={CirclePause}
            title={t('controls.pause')}
            subtitle={t('deletion.pauseHint')}
            onPress={() => navigate('PrivacyControls')}
          />
        )}
        <SettingsRow
          icon={Download}
          title={t('accounts:settings.export')}
          onPress={() => navigate('ExportData')}
        />
      </SettingsCard>
    </>
  );
}
