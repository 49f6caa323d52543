import { Platform } from 'react-native';

/** Font family names. Without `body`, text uses the system font. */
export interface Fonts {
  title: string;
  body?: string;
}

export const phoneFonts: Fonts = {
  title:
    Platform.OS === 'ios'
      ? 'HelveticaNeue-CondensedBlack'
      : 'sans-serif-condensed',
};
