import type { Message, Poll } from '@homefolk/contract';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMessageMutation } from '../../../queries/chat/messages';
import { sizes } from '../../../theme';
import { toggleValue } from '../../shared/toggleValue';
import { Row, Text, Touchable, useSheets, useToast } from '../../ui';
import { BubbleNote } from '../message/BubbleNote';
import { useBubblePalette } from '../message/bubblePalette';
import { PollOption } from './PollOption';
import { PollVotersSheet } from './PollVotersSheet';

interface PollOptionsProps {
  message: Message;
  poll: Poll;
  onLongPress: () => void;
}

function getPollKind({ isClosed, isAnonymous }: Poll) {
  if (isClosed) {
    return 'closed';
  }
  return isAnonymous ? 'anonymous' : 'public';
}

/** A tap votes for an option, and a second tap withdraws that vote. */
export function PollOptions({ message, poll, onLongPress }: PollOptionsProps) {
  const { t } = useTranslation('chat');
  const { softText, accent } = useBubblePalette();
  const { showSheet } = useSheets();
  const { showError } = useToast();
  const vote = useMessageMutation('PUT /messages/:id/vote', showError);
  const chosenIndexes = vote.isPending
    ? vote.variables.body.optionIndexes
    : poll.options.flatMap(({ isChosen }, index) => (isChosen ? [index] : []));

  function toggleOption(optionIndex: number) {
    const optionIndexes = toggleValue(chosenIndexes, optionIndex).filter(
      index => poll.allowsMultiple || index === optionIndex,
    );
    vote.mutate({ params: { id: message.id }, body: { optionIndexes } });
  }

  function openVotersSheet() {
    void showSheet(() => (
      <PollVotersSheet channelId={message.channelId} poll={poll} />
    ));
  }

  return (
    <>
      <BubbleNote
        icon={ChartColumn}
        text={t(`poll.kind.${getPollKind(poll)}`)}
      />
      {poll.options.map((option, index) => (
        <PollOption
          key={option.text}
          poll={poll}
          option={option}
          isChosen={chosenIndexes.includes(index)}
          onPress={() => toggleOption(index)}
          onLongPress={onLongPress}
        />
      ))}
      <Row canWrap style={styles.summary}>
        <Text variant="secondary" color={softText}>
          {t('poll.voteCount', { count: poll.voterCount })}
        </Text>
        {!poll.isAnonymous && (
          <Touchable style={styles.votersButton} onPress={openVotersSheet}>
            <Text variant="secondaryStrong" color={accent}>
              {t('poll.viewVotes')}
            </Text>
          </Touchable>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  votersButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
