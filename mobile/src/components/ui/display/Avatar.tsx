import type { LucideIcon } from 'lucide-react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import { Image, StyleSheet, View } from 'react-native';
import { getMemberColor, radii } from '../../../theme';
import { Text } from '../text/Text';
import { getInitials } from './initials';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  /** Shown in place of the initials. */
  icon?: LucideIcon;
}

/** Decorative: the name always stands beside it. The initials show until the photo loads. */
export function Avatar({ name, url, size = 48, icon }: AvatarProps) {
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: getMemberColor(name).light,
        },
      ]}
    >
      {initials && !icon ? (
        <Text
          variant="rowTitle"
          color="onMedia"
          align="center"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={icon ?? UserRound} size={size * 0.46} color="onMedia" />
      )}
      {url ? (
        <Image
          key={url}
          source={{ uri: url }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
