import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Header,
  IconTile,
  Notice,
  Screen,
  Text,
  useToast,
} from '../../components/ui';
import { useExportData } from '../../queries/privacy/useExportData';

export function ExportDataScreen() {
  const { t } = useTranslation(['privacy', 'accounts']);
  const { showToast, showError } = useToast();
  const dataExport = useExportData();

  function saveData() {
    dataExport.mutate(undefined, {
      onSuccess(outcome) {
        if (outcome === 'saved') {
          showToast(t('export.saved'), { kind: 'success' });
        }
      },
      onError: showError,
    });
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('accounts:settings.export')} />}
      footer={
        <Button
          label={t('export.action')}
          icon={Download}
          isLoading={dataExport.isPending}
          onPress={saveData}
        />
      }
    >
      <Card>
        <IconTile icon={FileDown} size={56} />
        <Text variant="heading" role="heading">
          {t('export.heading')}
        </Text>
        <Text>{t('export.contents')}</Text>
        <Text>{t('export.mediaLinks')}</Text>
      </Card>
      <Notice tone="gold" icon={TriangleAlert} message={t('export.warning')} />
    </Screen>
  );
}
