import type { MemberSummary } from '@homefolk/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme';
import { Avatar, MemberName, MemberText, Row, Text, Touchable } from '../../ui';

const AVATAR_SIZE = 28;

interface CommentBubbleProps {
  author: Pick<MemberSummary, 'firstName' | 'avatarUrl' | 'isVerified'>;
  text: string;
  /** The time, and whether the comment was edited. */
  details?: string;
  /** Says which comment this one answers. */
  replyLabel?: string;
  isNested: boolean;
  isHighlighted?: boolean;
  isHelpful?: boolean;
  onPressAuthor?: () => void;
  menuButton?: ReactNode;
  /** The controls under the text. */
  children: ReactNode;
}

export function CommentBubble({
  author,
  text,
  details,
  replyLabel,
  isNested,
  isHighlighted,
  isHelpful,
  onPressAuthor,
  menuButton,
  children,
}: CommentBubbleProps) {
  const { t } = useTranslation('feed');
  const { colors } = useTheme();
  const identity = (
    <Row style={styles.shrinkable}>
      <Avatar
        name={author.firstName}
        url={author.avatarUrl}
        size={AVATAR_SIZE}
      />
      <MemberName
        name={author.firstName}
        isVerified={author.isVerified}
        variant="bodyStrong"
      />
    </Row>
  );

  return (
    <View
      role="article"
      style={[
        styles.bubble,
        isNested && styles.nested,
        { backgroundColor: colors.card, borderColor: colors.line },
        isHelpful && {
          backgroundColor: colors.brandWash,
          borderColor: colors.brand,
        },
        isHighlighted && {
          backgroundColor: colors.goldWash,
          borderColor: colors.gold,
        },
      ]}
    >
      {isHelpful && (
        <Text variant="label" color="brand">
          {t('comment.helpful')}
        </Text>
      )}
      <Row>
        {onPressAuthor ? (
          <Touchable
            hitSlop={spacing.sm}
            style={styles.shrinkable}
            onPress={onPressAuthor}
          >
            {identity}
          </Touchable>
        ) : (
          identity
        )}
        <Text variant="secondary" style={styles.shrinkable}>
          {details}
        </Text>
        <View style={styles.menuButton}>{menuButton}</View>
      </Row>
      {replyLabel ? <Text variant="secondary">{replyLabel}</Text> : null}
      <MemberText hasLinks selectable>
        {text}
      </MemberText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.bubble,
  },
  nested: { marginStart: spacing.gutter },
  menuButton: {
    marginStart: 'auto',
    marginEnd: -spacing.sm,
    marginVertical: -spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
