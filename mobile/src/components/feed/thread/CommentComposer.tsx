import { COMMENT_TEXT_LIMITS } from '@homefolk/contract/rules/feed';
import {
  getTextLengthError,
  normalizeText,
} from '@homefolk/contract/rules/text';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useOutbox } from '../../../queries';
import {
  commentSender,
  type ReplyTarget,
} from '../../../queries/feed/outboxSenders';
import { useDraft } from '../../../state/useDraft';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import {
  BareTextInput,
  CharacterCounter,
  IconButton,
  MemberText,
  Row,
  Text,
  useToast,
} from '../../ui';

const COUNTER_MIN_LENGTH = COMMENT_TEXT_LIMITS.max * 0.9;

interface CommentComposerProps {
  inputRef: Ref<TextInput>;
  postId: string;
  replyTarget: ReplyTarget | null;
  onCancelReply: () => void;
  onSent: (clientId: string) => void;
}

export function CommentComposer({
  inputRef,
  postId,
  replyTarget,
  onCancelReply,
  onSent,
}: CommentComposerProps) {
  const { t } = useTranslation(['feed', 'common']);
  const { colors } = useTheme();
  const { showError } = useToast();
  const { enqueue } = useOutbox(commentSender);
  const [text, setText, clearText] = useDraft(`comment:${postId}`, '');

  async function sendComment() {
    clearText();
    try {
      const payload = { postId, text: normalizeText(text), replyTarget };
      onSent(await enqueue({ queueKey: postId, payload }));
    } catch (error) {
      setText(text);
      showError(error);
    }
  }

  return (
    <>
      {replyTarget && (
        <Row>
          <View style={[styles.replyPlate, { borderColor: colors.brand }]}>
            <Text variant="secondaryStrong" color="brand" numberOfLines={1}>
              {t('comment.replyTo', { name: replyTarget.authorName })}
            </Text>
            <MemberText variant="secondary" align="start" numberOfLines={1}>
              {replyTarget.text}
            </MemberText>
          </View>
          <IconButton
            icon={X}
            label={t('comment.cancelReply')}
            color="inkSoft"
            onPress={onCancelReply}
          />
        </Row>
      )}
      {text.length >= COUNTER_MIN_LENGTH && (
        <CharacterCounter text={text} max={COMMENT_TEXT_LIMITS.max} />
      )}
      <Row style={styles.inputRow}>
        <BareTextInput
          ref={inputRef}
          aria-label={t('comment.write')}
          placeholder={t('comment.write')}
          multiline
          value={text}
          style={[
            styles.input,
            { backgroundColor: colors.canvas, borderColor: colors.line },
          ]}
          onChangeText={setText}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('common:send')}
          variant="primary"
          isDisabled={getTextLengthError(text, COMMENT_TEXT_LIMITS) !== null}
          onPress={sendComment}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  replyPlate: { flex: 1, paddingStart: spacing.md, borderStartWidth: 3 },
  inputRow: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
