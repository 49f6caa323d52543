import type { StyleProp, ViewStyle } from 'react-native';

/** The player has the platform's controls, and starts to load and play when it mounts. */
export interface VideoPlayerProps {
  uri: string;
  isPaused?: boolean;
  style?: StyleProp<ViewStyle>;
  onLoad?: () => void;
  onError?: () => void;
}
