import type { MemberSummary } from '@homefolk/contract';
import type { GuestStatus } from '@homefolk/contract/rules/feed';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetGuestStatus } from '../../../queries/feed/useMeetups';
import {
  Button,
  Card,
  IconButton,
  MemberRow,
  Row,
  useSheets,
  useToast,
} from '../../ui';
import { useProfileLink } from '../useProfileLink';

interface GuestCardProps {
  postId: string;
  guest: MemberSummary;
  status: GuestStatus;
  isHostView: boolean;
}

export function GuestCard({
  postId,
  guest,
  status,
  isHostView,
}: GuestCardProps) {
  const { t } = useTranslation(['feed', 'common']);
  const { confirm } = useSheets();
  const { showError } = useToast();
  const openProfile = useProfileLink(guest);
  const { mutateAsync, isPending } = useSetGuestStatus();

  function setStatus(nextStatus: 'going' | 'declined') {
    mutateAsync({
      params: { id: postId, userId: guest.id },
      body: { status: nextStatus },
    }).catch(showError);
  }

  async function removeGuest() {
    const isConfirmed = await confirm({
      title: t('guests.removeTitle', { name: guest.firstName }),
      message: t('guests.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setStatus('declined');
    }
  }

  return (
    <Card>
      <MemberRow
        member={guest}
        onPress={openProfile}
        trailing={
          isHostView &&
          status === 'going' && (
            <IconButton
              icon={UserMinus}
              label={t('common:remove')}
              color="inkSoft"
              isDisabled={isPending}
              onPress={removeGuest}
            />
          )
        }
      />
      {status !== 'going' && (
        <Row canWrap>
          {status === 'requested' && (
            <Button
              label={t('guests.decline')}
              variant="secondary"
              size="small"
              isDisabled={isPending}
              style={styles.button}
              onPress={() => setStatus('declined')}
            />
          )}
          <Button
            label={t('guests.approve')}
            size="small"
            isDisabled={isPending}
            style={styles.button}
            onPress={() => setStatus('going')}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
