import type { Relationship } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { Card, MemberText, Text } from '../ui';

/** The note of the pending request between the viewer and the member of a profile. */
export function RequestNoteCard({
  relationship,
}: {
  relationship: Relationship;
}) {
  const { t } = useTranslation('connections');
  const { colors } = useTheme();

  if (!('note' in relationship)) {
    return null;
  }
  return (
    <Card style={{ backgroundColor: colors.brandWash }}>
      <Text variant="label" color="brand" role="heading">
        {t(`profile.notes.${relationship.state}`)}
      </Text>
      <MemberText>{relationship.note}</MemberText>
    </Card>
  );
}
