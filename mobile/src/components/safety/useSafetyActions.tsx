import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../queries';
import { useBlockMember } from '../../queries/safety/exclusions';
import { useSheets, useToast, type SheetAction } from '../ui';
import { ReportSheet, type SafetyTarget } from './ReportSheet';

/** Returns the Report and Block rows of an action sheet. The member's own content has neither. */
export function useSafetyActions(target: SafetyTarget): SheetAction[] {
  const { t } = useTranslation('safety');
  const { showSheet, confirm } = useSheets();
  const { showToast, showError } = useToast();
  const block = useBlockMember();
  const me = useMe();
  const { member, onHidden } = target;

  async function confirmBlock(userId: string, name: string) {
    const isConfirmed = await confirm({
      title: t('block.title', { name }),
      message: t('block.message', { name }),
      confirmLabel: t('block.action'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await block.mutateAsync({ params: { userId } });
      onHidden?.();
      showToast(t('block.done', { name }));
    } catch (error) {
      showError(error);
    }
  }

  const reportAction: SheetAction = {
    label: t('report.action'),
    icon: Flag,
    isDestructive: true,
    onPress: () =>
      showSheet(close => <ReportSheet {...target} onClose={close} />),
  };
  if (!member) {
    return [reportAction];
  }
  const blockAction: SheetAction = {
    label: t('block.action'),
    icon: Ban,
    isDestructive: true,
    onPress: () => confirmBlock(member.id, member.firstName),
  };
  return member.id === me.id ? [] : [reportAction, blockAction];
}
