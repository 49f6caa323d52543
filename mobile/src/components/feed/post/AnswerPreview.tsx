import type { PostComment } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme';
import { MemberText, Text, Touchable } from '../../ui';

interface AnswerPreviewProps {
  comment: PostComment;
  onPress: () => void;
}

export function AnswerPreview({ comment, onPress }: AnswerPreviewProps) {
  const { t } = useTranslation('feed');
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.answer, { backgroundColor: colors.brandWash }]}
      onPress={onPress}
    >
      <Text variant="secondaryStrong" color="brand">
        {t('post.helpfulAnswerBy', { name: comment.author.firstName })}
      </Text>
      <MemberText variant="chip" numberOfLines={3}>
        {comment.text}
      </MemberText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.field },
});
