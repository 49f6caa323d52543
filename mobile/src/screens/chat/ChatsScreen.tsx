import type { Channel } from '@homefolk/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/app/TabHeader';
import { ChannelCard } from '../../components/chat/list/ChannelCard';
import { ChannelList } from '../../components/chat/list/ChannelList';
import {
  Button,
  EmptyState,
  FloatingButton,
  Screen,
  useSheets,
} from '../../components/ui';
import { useAppNavigation } from '../../navigation';

function renderChannel(channel: Channel) {
  return <ChannelCard channel={channel} />;
}

export function ChatsScreen() {
  const { t } = useTranslation(['chat', 'shell', 'connections']);
  const navigation = useAppNavigation();
  const { showActions } = useSheets();

  function openNewChatMenu() {
    void showActions({
      actions: [
        {
          label: t('list.newChat'),
          icon: MessageCircle,
          onPress: () => navigation.navigate('Connections'),
        },
        {
          label: t('list.newGroup'),
          icon: Users,
          onPress: () => navigation.navigate('NewGroup'),
        },
      ],
    });
  }

  return (
    <Screen header={<TabHeader title={t('shell:tabs.chats')} />}>
      <ChannelList
        renderChannel={renderChannel}
        hasFloatingButton
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('list.empty.title')}
            message={t('list.empty.message')}
          >
            <Button
              label={t('connections:findPeople')}
              onPress={() => navigation.navigate('Discover')}
            />
          </EmptyState>
        }
      />
      <FloatingButton label={t('list.start')} onPress={openNewChatMenu} />
    </Screen>
  );
}
