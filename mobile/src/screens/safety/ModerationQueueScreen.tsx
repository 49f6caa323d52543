import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DecisionList } from '../../components/safety/moderation/DecisionList';
import { ReportQueueList } from '../../components/safety/moderation/ReportQueueList';
import {
  Header,
  IconButton,
  Screen,
  SegmentedControl,
  SettingsCard,
  SettingsRow,
  useSheets,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useModerationCounts } from '../../queries/safety/moderation';
import { spacing } from '../../theme';

export function ModerationQueueScreen({
  navigation,
}: ScreenProps<'ModerationQueue'>) {
  const { t } = useTranslation(['safety', 'common']);
  const { showActions } = useSheets();
  const [tab, setTab] = useState<'reports' | 'appeals'>('reports');
  const counts = useModerationCounts({}).data;

  function openMenu() {
    void showActions({
      actions: [
        {
          label: t('sanctions.title'),
          icon: Ban,
          onPress: () => navigation.navigate('Sanctions'),
        },
        {
          label: t('log.title'),
          icon: ScrollText,
          onPress: () => navigation.navigate('ModerationLog'),
        },
      ],
    });
  }

  const verificationLink = (
    <SettingsCard>
      <SettingsRow
        icon={BadgeCheck}
        title={t('queue.verification')}
        onPress={() => navigation.navigate('VerificationQueue')}
      />
    </SettingsCard>
  );

  return (
    <Screen
      header={
        <Header
          title={t('queue.title')}
          actions={
            <IconButton
              icon={EllipsisVertical}
              label={t('common:more')}
              onPress={openMenu}
            />
          }
        />
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl
          options={[
            {
              value: 'reports',
              label: t('queue.reports'),
              badgeCount: counts?.caseCount,
            },
            {
              value: 'appeals',
              label: t('appeals.title'),
              badgeCount: counts?.appealCount,
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'reports' ? (
        <ReportQueueList header={verificationLink} />
      ) : (
        <DecisionList listName="appeals" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
