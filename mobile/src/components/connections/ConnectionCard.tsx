import type { Connection } from '@homefolk/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';
import { Card, IconButton, MemberRow } from '../ui';

export function ConnectionCard({ connection }: { connection: Connection }) {
  const { t } = useTranslation('connections');
  const navigation = useAppNavigation();
  const { formatShortDate } = useFormatters();
  const { member, chatChannelId, createdAt } = connection;

  return (
    <Card style={styles.card}>
      <MemberRow
        member={member}
        subtitle={t('list.since', { date: formatShortDate(createdAt) })}
        onPress={() => navigation.navigate('Profile', { memberId: member.id })}
        trailing={
          <IconButton
            icon={MessageCircle}
            label={t('list.message', { name: member.firstName })}
            variant="tonal"
            onPress={() =>
              navigation.navigate('Conversation', { channelId: chatChannelId })
            }
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
