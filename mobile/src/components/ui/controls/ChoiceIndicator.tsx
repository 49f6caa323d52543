import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../../theme';
import { Icon } from '../display/Icon';

export type ChoiceRole = 'checkbox' | 'radio';

interface ChoiceIndicatorProps {
  shape: ChoiceRole;
  isSelected: boolean;
}

/** The picture of a checkbox or a radio button. The enclosing row is the control. */
export function ChoiceIndicator({ shape, isSelected }: ChoiceIndicatorProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.indicator,
        styles[shape],
        isSelected
          ? { backgroundColor: colors.brand, borderColor: colors.brand }
          : { borderColor: colors.outline },
      ]}
    >
      {isSelected && (
        <Icon icon={Check} size={15} strokeWidth={3} color="onBrand" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
  },
  checkbox: { borderRadius: radii.small },
  radio: { borderRadius: radii.pill },
});
