import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { usePermissionExplanation } from '../../components/media';
import {
  Button,
  EmptyState,
  Header,
  Notice,
  QueryView,
  Screen,
} from '../../components/ui';
import { useDevice } from '../../device';
import type { ScreenProps } from '../../navigation';
import { useIsOnline, useMe, useRouteQuery } from '../../queries';

const STATUS_APPEARANCES = {
  none: { icon: ScanFace, tone: 'brand' },
  pending: { icon: Clock, tone: 'gold' },
  approved: { icon: BadgeCheck, tone: 'brand' },
  rejected: { icon: BadgeAlert, tone: 'alert' },
} as const;

export function VerificationScreen({
  navigation,
}: ScreenProps<'Verification'>) {
  const { t } = useTranslation('verification');
  const { selfieCamera } = useDevice();
  const explainPermission = usePermissionExplanation();
  const me = useMe();
  const isOnline = useIsOnline();
  const verification = useRouteQuery({
    resource: 'me',
    route: 'GET /verification',
  });
  const canStart =
    verification.data?.status === 'none' ||
    verification.data?.status === 'rejected';

  async function openCamera() {
    if ((await selfieCamera.requestPermission()) === 'granted') {
      navigation.navigate('Selfie');
    } else {
      await explainPermission('camera');
    }
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('title')} />}
      footer={
        canStart && (
          <Button
            label={t('start')}
            icon={Camera}
            isDisabled={!isOnline}
            onPress={openCamera}
          />
        )
      }
    >
      <QueryView query={verification}>
        {({ status, reason }) => (
          <>
            <EmptyState
              {...STATUS_APPEARANCES[status]}
              avatar={{ name: me.firstName, url: me.photos[0]?.previewUrl }}
              title={t(`statusTitles.${status}`)}
              message={
                reason ? t(`reasons.${reason}`) : t(`statusMessages.${status}`)
              }
            />
            {status !== 'approved' && (
              <Notice icon={Lock} message={t('privacyNote')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
