import type { ChannelDetail } from '@homefolk/contract';
import { useIsFocused } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation';
import { useTypist } from '../../../queries/chat/typing';
import { sizes, spacing } from '../../../theme';
import { useSafetyActions } from '../../safety/useSafetyActions';
import {
  Header,
  IconButton,
  MemberName,
  Text,
  Touchable,
  useSheets,
  type SheetAction,
} from '../../ui';
import { ChannelAvatar } from '../ChannelAvatar';
import { useChatLabels } from '../useChatLabels';
import { useMuteAction } from '../useMuteAction';

interface ChannelProps {
  channel: ChannelDetail;
}

/** Opens the group's info or the other member's profile. An unavailable member has neither. */
function useDetailsAction({ group, peer }: ChannelDetail): SheetAction | null {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  if (group) {
    return {
      label: t('conversation.groupInfo'),
      icon: Users,
      onPress: () => navigation.navigate('GroupInfo', { groupId: group.id }),
    };
  }
  return (
    peer && {
      label: t('conversation.viewProfile'),
      icon: UserRound,
      onPress: () => navigation.navigate('Profile', { memberId: peer.id }),
    }
  );
}

/** The app has no id for an unavailable member, so their report names the channel. */
function useChannelSafetyActions({
  id,
  group,
  peer,
}: ChannelDetail): SheetAction[] {
  const navigation = useAppNavigation();
  return useSafetyActions(
    peer
      ? {
          targetType: 'user',
          targetId: peer.id,
          member: peer,
          onHidden: navigation.goBack,
        }
      : { targetType: group ? 'group' : 'channel', targetId: id },
  );
}

function ChannelStatus({ channel }: ChannelProps) {
  const { t } = useTranslation('chat');
  const typist = useTypist(channel.id, useIsFocused());
  const memberCount = channel.members.length;

  function getStatusText() {
    if (typist) {
      return channel.group
        ? t('conversation.memberTyping', { name: typist.firstName })
        : t('conversation.typing');
    }
    if (channel.group && memberCount > 0) {
      return t('conversation.memberCount', { count: memberCount });
    }
    return channel.isMuted ? t('muted') : null;
  }

  const text = getStatusText();
  return text === null ? null : (
    <Text
      variant="secondary"
      color={typist ? 'brand' : 'inkSoft'}
      numberOfLines={1}
    >
      {text}
    </Text>
  );
}

export function ConversationHeader({ channel }: ChannelProps) {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const { showActions } = useSheets();
  const name = useChatLabels().getChannelName(channel);
  const detailsAction = useDetailsAction(channel);
  const muteAction = useMuteAction(channel);
  const safetyActions = useChannelSafetyActions(channel);
  const channelId = channel.id;
  const actions: SheetAction[] = [
    ...(detailsAction ? [detailsAction] : []),
    {
      label: t('media.title'),
      icon: Images,
      onPress: () => navigation.navigate('SharedMedia', { channelId }),
    },
    muteAction,
    ...safetyActions,
  ];
  const identity = (
    <>
      <ChannelAvatar channel={channel} size={40} />
      <View style={styles.lines}>
        <MemberName name={name} isVerified={channel.peer?.isVerified} />
        <ChannelStatus channel={channel} />
      </View>
    </>
  );

  return (
    <Header
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('search.title')}
            onPress={() => navigation.navigate('MessageSearch', { channelId })}
          />
          <IconButton
            icon={EllipsisVertical}
            label={t('common:more')}
            onPress={() => showActions({ actions })}
          />
        </>
      }
    >
      {detailsAction ? (
        <Touchable style={styles.identity} onPress={detailsAction.onPress}>
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  lines: { flex: 1 },
});
