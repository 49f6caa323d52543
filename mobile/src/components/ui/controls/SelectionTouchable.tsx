import { useDevice } from '../../../device';
import { Touchable, type TouchableProps } from './Touchable';

/** A Touchable that changes a selection, with the platform's selection haptic. */
export function SelectionTouchable({
  onPress,
  ...props
}: Omit<TouchableProps, 'onPress'> & { onPress: () => void }) {
  const { haptics } = useDevice();

  function handlePress() {
    haptics.playEffect('selection');
    onPress();
  }

  return <Touchable {...props} onPress={handlePress} />;
}
