import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../components/app/TabHeader';
import {
  IncomingRequestList,
  OutgoingRequestList,
  type RequestDirection,
} from '../../components/connections/RequestLists';
import { IconButton, Screen, SegmentedControl } from '../../components/ui';
import { useAppNavigation } from '../../navigation';
import { useUnansweredCount } from '../../queries/connections/requests';
import { spacing } from '../../theme';

export function RequestsScreen() {
  const { t } = useTranslation(['connections', 'shell']);
  const navigation = useAppNavigation();
  const unansweredCount = useUnansweredCount();
  const [direction, setDirection] = useState<RequestDirection>('incoming');

  // The tab's badge and its notifications lead to incoming requests.
  useEffect(
    () =>
      navigation
        .getParent()
        ?.addListener('blur', () => setDirection('incoming')),
    [navigation],
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('shell:tabs.requests')}
          actions={
            <IconButton
              icon={Users}
              label={t('list.title')}
              variant="raised"
              onPress={() => navigation.navigate('Connections')}
            />
          }
        />
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl
          options={[
            {
              value: 'incoming',
              label: t('requests.incoming'),
              badgeCount: unansweredCount,
            },
            { value: 'outgoing', label: t('requests.outgoing') },
          ]}
          value={direction}
          onChange={setDirection}
        />
      </View>
      {direction === 'incoming' ? (
        <IncomingRequestList />
      ) : (
        <OutgoingRequestList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
