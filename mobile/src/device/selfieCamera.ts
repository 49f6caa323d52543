import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PermissionResult } from './common';
import type { LocalMedia } from './localMedia';

export interface ViewfinderHandle {
  /** Takes a photo, and returns it as a temporary JPEG that is ready to upload. */
  capturePhoto(): Promise<LocalMedia>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  style?: StyleProp<ViewStyle>;
  /** Called once `capturePhoto` can be used. */
  onReady: () => void;
  /** Called if the front camera is missing or fails. */
  onError: () => void;
}

export interface SelfieCamera {
  requestPermission(): Promise<PermissionResult>;
  /** The live front camera. Mount it after the permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
