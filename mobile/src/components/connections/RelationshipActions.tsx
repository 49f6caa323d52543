import type { MemberProfile } from '@homefolk/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { Button, Text } from '../ui';
import { ConnectSheet } from './ConnectSheet';
import { NewRequestButton } from './NewRequestButton';
import { RequestAnswerButtons } from './RequestAnswerButtons';
import { WithdrawButton } from './WithdrawButton';

/** The main action of a profile. */
export function RelationshipActions({ profile }: { profile: MemberProfile }) {
  const { t } = useTranslation('connections');
  const navigation = useAppNavigation();
  const { relationship } = profile;

  function openConversation(channelId: string) {
    navigation.navigate('Conversation', { channelId }, { pop: true });
  }

  switch (relationship.state) {
    case 'self':
      return (
        <Button
          label={t('profile.edit')}
          icon={Pencil}
          onPress={() => navigation.navigate('EditProfile')}
        />
      );
    case 'none':
      return (
        <NewRequestButton
          label={t('connect.action')}
          icon={UserPlus}
          renderSheet={callbacks => (
            <ConnectSheet
              {...callbacks}
              profile={profile}
              onConnected={openConversation}
            />
          )}
        />
      );
    case 'connected':
      return (
        <Button
          label={t('profile.message')}
          icon={MessageCircle}
          onPress={() => openConversation(relationship.chatChannelId)}
        />
      );
    case 'incoming':
      return <RequestAnswerButtons requestId={relationship.requestId} />;
    case 'outgoing':
      return (
        <>
          <Text variant="secondary" align="center">
            {t('requests.waiting')}
          </Text>
          <WithdrawButton requestId={relationship.requestId} />
        </>
      );
    case 'restricted':
      return (
        <>
          <Text variant="secondary" align="center">
            {t(`profile.restrictions.${relationship.reason}`)}
          </Text>
          {relationship.reason === 'verified_only' && (
            <Button
              label={t('profile.verify')}
              icon={BadgeCheck}
              variant="tonal"
              onPress={() => navigation.navigate('Verification')}
            />
          )}
        </>
      );
  }
}
