import type { Evidence } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme';
import { MediaGrid } from '../../media';
import {
  Card,
  MemberText,
  Row,
  SectionLabel,
  StatusBadge,
  Text,
} from '../../ui';
import { useTimestampFormatter } from '../useTimestampFormatter';

interface EvidenceItemProps {
  evidence: Evidence;
  memberName: string;
  isHighlighted: boolean;
}

/** Links are not tappable here, because reported ones may be harmful. */
function EvidenceItem({
  evidence,
  memberName,
  isHighlighted,
}: EvidenceItemProps) {
  const { t } = useTranslation('safety');
  const { colors } = useTheme();
  const formatTimestamp = useTimestampFormatter();
  const { authorNumber, title, text, media } = evidence;

  return (
    <View
      style={[
        styles.item,
        isHighlighted && { backgroundColor: colors.goldWash },
      ]}
    >
      <Row canWrap style={styles.byline}>
        <Text
          variant="secondaryStrong"
          color={authorNumber === 0 ? 'ink' : 'inkSoft'}
        >
          {authorNumber === 0
            ? memberName
            : t('review.otherPerson', { number: authorNumber })}
        </Text>
        <Text variant="secondary">{formatTimestamp(evidence.createdAt)}</Text>
        {evidence.isDeleted && (
          <StatusBadge tone="alert" label={t('review.deleted')} />
        )}
      </Row>
      {title ? <MemberText variant="rowTitle">{title}</MemberText> : null}
      {text ? <MemberText selectable>{text}</MemberText> : null}
      <MediaGrid items={media} />
    </View>
  );
}

interface EvidenceSectionProps {
  title: string;
  items: Evidence[];
  memberName: string;
  highlightedId?: number;
}

export function EvidenceSection({
  title,
  items,
  memberName,
  highlightedId,
}: EvidenceSectionProps) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card role="group" aria-label={title} style={styles.card}>
        {items.map(evidence => (
          <EvidenceItem
            key={evidence.id}
            evidence={evidence}
            memberName={memberName}
            isHighlighted={evidence.id === highlightedId}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  item: { gap: spacing.xs, padding: spacing.sm, borderRadius: radii.field },
  byline: { rowGap: 0 },
});
