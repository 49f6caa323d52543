import { View, type ViewProps } from 'react-native';
import { useDirection } from '../../../i18n';

/** Lays out its children in the direction of the language in use. I18nManager.forceRTL would need a restart. */
export function DirectionView({ style, ...props }: ViewProps) {
  const direction = useDirection();
  return <View {...props} style={[{ direction }, style]} />;
}
