import type { Poll } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChannel } from '../../../queries/chat/channels';
import { Card, MemberRow, MemberText, Row, Sheet, Text } from '../../ui';

interface PollVotersSheetProps {
  channelId: string;
  poll: Poll;
}

export function PollVotersSheet({ channelId, poll }: PollVotersSheetProps) {
  const { t } = useTranslation('chat');
  const members = useChannel(channelId).data?.members ?? [];

  return (
    <Sheet title={t('poll.votes')}>
      {poll.options.map(({ text, voteCount, voterIds }) => (
        <Card key={text}>
          <Row>
            <MemberText
              variant="bodyStrong"
              align="start"
              style={styles.option}
            >
              {text}
            </MemberText>
            <Text variant="secondary">
              {t('poll.voteCount', { count: voteCount })}
            </Text>
          </Row>
          {members
            .filter(({ id }) => voterIds.includes(id))
            .map(member => (
              <MemberRow key={member.id} member={member} avatarSize={36} />
            ))}
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});
