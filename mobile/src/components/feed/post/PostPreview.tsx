import type { Post } from '@homefolk/contract';
import { truncateText } from '@homefolk/contract/rules/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { MemberText, Text, Touchable } from '../../ui';
import { MeetupSummary } from '../meetup/MeetupSummary';

export const PREVIEW_LINE_COUNT = 10;
const PREVIEW_CHARACTER_COUNT = 280;

interface PostPreviewProps {
  post: Post;
  onPress: () => void;
}

/** The start of a post's text, as a button that opens the post. */
export function PostPreview({
  post: { text, meetup },
  onPress,
}: PostPreviewProps) {
  const { t } = useTranslation('feed');
  const firstLines = text.split('\n', PREVIEW_LINE_COUNT).join('\n');
  const previewText = truncateText(firstLines, PREVIEW_CHARACTER_COUNT);

  if (!meetup && text === '') {
    return null;
  }
  return (
    <Touchable hitSlop={spacing.md} style={styles.preview} onPress={onPress}>
      {meetup && <MeetupSummary meetup={meetup} />}
      {text !== '' && <MemberText>{previewText}</MemberText>}
      {previewText !== text && (
        <Text variant="secondaryStrong" color="brand">
          {t('post.readMore')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
});
