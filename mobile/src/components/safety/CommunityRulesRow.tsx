import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { SettingsRow } from '../ui';

export function CommunityRulesRow() {
  const { t } = useTranslation('legal');
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon={BookOpen}
      title={t('titles.rules')}
      onPress={() => navigation.navigate('Legal', { document: 'rules' })}
    />
  );
}
