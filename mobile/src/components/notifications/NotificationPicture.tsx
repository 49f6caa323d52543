import type { NotificationItem } from '@homefolk/contract';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Avatar, Icon, IconTile } from '../ui';
import { TYPE_ICONS } from './typeIcons';

const PICTURE_SIZE = 48;

/** The actor's photo with the type's icon on its corner, or the icon alone. */
export function NotificationPicture({
  notification: { actor, type },
}: {
  notification: NotificationItem;
}) {
  const { colors } = useTheme();
  if (!actor) {
    return <IconTile icon={TYPE_ICONS[type]} size={PICTURE_SIZE} />;
  }
  return (
    <View>
      <Avatar
        name={actor.firstName}
        url={actor.avatarUrl}
        size={PICTURE_SIZE}
      />
      <View
        style={[
          styles.typeMark,
          { backgroundColor: colors.brandWash, borderColor: colors.card },
        ]}
      >
        <Icon
          icon={TYPE_ICONS[type]}
          size={13}
          color="brand"
          isFilled={type === 'like'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  typeMark: {
    position: 'absolute',
    end: -6,
    bottom: -6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
