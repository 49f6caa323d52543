import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinates } from './common';

export interface CityMapProps {
  /** The chosen city, which the map marks and centres on. Without it the map shows the world. */
  marker?: Coordinates;
  style?: StyleProp<ViewStyle>;
  onPress: (coordinates: Coordinates) => void;
}
