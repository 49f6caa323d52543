import type { Group } from '@homefolk/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconButton, useSheets } from '../ui';
import { EditGroupSheet } from './EditGroupSheet';

export function EditGroupButton({ group }: { group: Group }) {
  const { t } = useTranslation('groups');
  const { showSheet } = useSheets();

  function openEditor() {
    void showSheet(close => <EditGroupSheet group={group} onClose={close} />);
  }

  return (
    <IconButton icon={Pencil} label={t('info.edit')} onPress={openEditor} />
  );
}
