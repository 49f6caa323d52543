import type { Connection } from '@homefolk/contract';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import {
  Avatar,
  Chip,
  ChipGroup,
  ChoiceRow,
  Notice,
  SettingsCard,
} from '../ui';
import { ConnectionList } from './ConnectionList';

interface ConnectionPickerProps {
  selected: Connection[];
  /** Members who are shown as already added. */
  excludedMemberIds?: string[];
  maxCount?: number;
  onChange: (selected: Connection[]) => void;
}

export function ConnectionPicker({
  selected,
  excludedMemberIds = [],
  maxCount = Infinity,
  onChange,
}: ConnectionPickerProps) {
  const { t } = useTranslation('connections');
  const isAtLimit = selected.length >= maxCount;

  function deselectConnection({ id }: Connection) {
    onChange(selected.filter(connection => connection.id !== id));
  }

  function renderChoice(connection: Connection) {
    const { member } = connection;
    const isExcluded = excludedMemberIds.includes(member.id);
    const isSelected = selected.some(({ id }) => id === connection.id);
    return (
      <SettingsCard>
        <ChoiceRow
          role="checkbox"
          title={member.firstName}
          subtitle={isExcluded ? t('picker.alreadyAdded') : undefined}
          leading={
            <Avatar name={member.firstName} url={member.avatarUrl} size={44} />
          }
          isSelected={isSelected || isExcluded}
          isDisabled={isExcluded || (isAtLimit && !isSelected)}
          onPress={() =>
            isSelected
              ? deselectConnection(connection)
              : onChange([...selected, connection])
          }
        />
      </SettingsCard>
    );
  }

  return (
    <>
      <ConnectionList renderConnection={renderChoice} />
      {/* Below the list, so that a selection does not move the rows under the finger. */}
      <View style={styles.selection}>
        {selected.length > 0 && (
          <ChipGroup isScrollable>
            {selected.map(connection => (
              <Chip
                key={connection.id}
                role="button"
                label={connection.member.firstName}
                aria-label={t('picker.deselect', {
                  name: connection.member.firstName,
                })}
                trailingIcon={X}
                isSelected
                onPress={() => deselectConnection(connection)}
              />
            ))}
          </ChipGroup>
        )}
        {isAtLimit && <Notice tone="gold" message={t('picker.limit')} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
