import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe, useOutbox } from '../../../queries';
import {
  messageSender,
  type UnsentMessage,
} from '../../../queries/chat/outboxSenders';
import { spacing } from '../../../theme';
import { useCopyActions } from '../../shared/useCopyActions';
import { UploadOverlay } from '../../media';
import { Button, Row, Text, useSheets } from '../../ui';
import { Bubble } from './Bubble';
import { BubbleFooter } from './BubbleFooter';
import { BubbleMedia } from './BubbleMedia';
import { BubbleNote } from './BubbleNote';
import { BubbleQuote } from './BubbleQuote';
import { BubbleText } from './BubbleText';

export function UnsentBubble({ entry }: { entry: UnsentMessage }) {
  const { t } = useTranslation(['chat', 'common', 'errors']);
  const { firstName } = useMe();
  const { showActions } = useSheets();
  const { retry, discard } = useOutbox(messageSender);
  const { body, replyTo, poll } = entry.payload;
  const copyActions = useCopyActions(body);
  const [media] = entry.media;
  const hasFailed = entry.status === 'failed';
  const discardEntry = () => discard(entry.clientId);

  function openMenu() {
    void showActions({
      actions: [
        ...copyActions,
        {
          label: t('common:discard'),
          icon: Trash,
          isDestructive: true,
          onPress: discardEntry,
        },
      ],
    });
  }

  return (
    <>
      <Bubble
        isOwn
        hasFixedWidth={Boolean(media ?? poll)}
        onLongPress={openMenu}
      >
        {replyTo && <BubbleQuote quote={replyTo} onLongPress={openMenu} />}
        {media && (
          <BubbleMedia
            media={media}
            isFirstChild={!replyTo}
            overlay={
              !hasFailed && (
                <UploadOverlay
                  progress={entry.uploadProgress}
                  onCancel={discardEntry}
                />
              )
            }
            onLongPress={openMenu}
          />
        )}
        <BubbleText
          body={body}
          isPollQuestion={poll !== undefined}
          onLongPress={openMenu}
        />
        {poll && <BubbleNote icon={ChartColumn} text={t('poll.kind.public')} />}
        <BubbleFooter
          sentAt={entry.createdAt}
          senderName={firstName}
          status={hasFailed ? 'failed' : 'pending'}
          onOpenMenu={openMenu}
        />
      </Bubble>
      {hasFailed && (
        <View style={styles.failure}>
          <Text role="alert" variant="secondary" color="alert" align="end">
            {t(`errors:${entry.errorCode ?? 'unknown'}`)}
          </Text>
          <Row canWrap>
            <Button
              label={t('common:discard')}
              variant="plain"
              size="small"
              onPress={discardEntry}
            />
            <Button
              label={t('common:retry')}
              variant="tonal"
              size="small"
              onPress={() => retry(entry.clientId)}
            />
          </Row>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: {
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
