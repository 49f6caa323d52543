import type { VerificationDecision } from '@homefolk/contract';
import { REJECTION_REASONS } from '@homefolk/contract/rules/verification';
import Hand from 'lucide-react-native/icons/hand';
import ImageOff from 'lucide-react-native/icons/image-off';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaGrid } from '../../components/media';
import {
  ButtonPair,
  Header,
  QueryView,
  Screen,
  SectionLabel,
  useSheets,
  useToast,
} from '../../components/ui';
import { PoseCard } from '../../components/verification/PoseCard';
import type { ScreenProps } from '../../navigation';
import { useRouteMutation, useRouteQuery } from '../../queries';
import { spacing } from '../../theme';

const REASON_ICONS = {
  face_unclear: ScanFace,
  wrong_pose: Hand,
  different_person: UserX,
  no_face_in_photos: ImageOff,
};

export function VerificationReviewScreen({
  route,
  navigation,
}: ScreenProps<'VerificationReview'>) {
  const { t } = useTranslation('verification');
  const { showActions } = useSheets();
  const { showError } = useToast();
  const params = { id: route.params.requestId };
  const request = useRouteQuery({
    resource: 'moderation',
    route: 'GET /moderation/verifications/:id',
    input: { params },
  });
  const resolution = useRouteMutation(
    'POST /moderation/verifications/:id/resolve',
    {
      invalidates: ['moderation'],
      onSuccess: ({ nextId }) =>
        nextId
          ? navigation.setParams({ requestId: nextId })
          : navigation.goBack(),
      onError: showError,
    },
  );
  const sendDecision = (body: VerificationDecision) =>
    resolution.mutate({ params, body });

  function chooseRejectionReason() {
    showActions({
      title: t('review.reasonTitle'),
      actions: REJECTION_REASONS.map(reason => ({
        label: t(`reasons.${reason}`),
        icon: REASON_ICONS[reason],
        onPress: () => sendDecision({ status: 'rejected', reason }),
      })),
    });
  }

  const decisionButtons = (
    <ButtonPair
      secondary={{
        label: t('review.reject'),
        isDisabled: resolution.isPending,
        onPress: chooseRejectionReason,
      }}
      primary={{
        label: t('review.approve'),
        isDisabled: resolution.isPending,
        onPress: () => sendDecision({ status: 'approved' }),
      }}
    />
  );

  return (
    <Screen
      isScrollable
      header={<Header title={request.data?.firstName ?? t('title')} />}
      footer={request.isSuccess && decisionButtons}
    >
      <QueryView query={request}>
        {({ poseCode, selfie, photos }) => (
          <>
            <PoseCard poseCode={poseCode} label={t('review.pose')} />
            <View style={styles.comparison}>
              <View style={styles.column}>
                <SectionLabel>{t('selfie.title')}</SectionLabel>
                <MediaGrid items={[selfie]} />
              </View>
              <View style={styles.column}>
                <SectionLabel>{t('review.photos')}</SectionLabel>
                {photos.map(photo => (
                  <MediaGrid key={photo.key} items={[photo]} />
                ))}
              </View>
            </View>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.sm },
});
