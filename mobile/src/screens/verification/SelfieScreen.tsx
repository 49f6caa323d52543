import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, QueryView, Screen } from '../../components/ui';
import { PoseCard } from '../../components/verification/PoseCard';
import { SelfieCamera } from '../../components/verification/SelfieCamera';
import { SelfieConfirmation } from '../../components/verification/SelfieConfirmation';
import type { LocalMedia } from '../../device';
import { usePose } from '../../queries/verification/useSelfie';

export function SelfieScreen() {
  const { t } = useTranslation('verification');
  const [isHandsFree, setIsHandsFree] = useState(false);
  const [selfie, setSelfie] = useState<LocalMedia>();
  const pose = usePose(isHandsFree);

  function retakeSelfie() {
    setSelfie(undefined);
    void pose.refetch();
  }

  return (
    <Screen isScrollable header={<Header title={t('selfie.title')} />}>
      <QueryView query={pose}>
        {({ poseCode }) => (
          <>
            <PoseCard poseCode={poseCode} label={t('selfie.copyPose')} />
            {selfie ? (
              <SelfieConfirmation
                selfie={selfie}
                poseCode={poseCode}
                onRetake={retakeSelfie}
              />
            ) : (
              <SelfieCamera onCapture={setSelfie} />
            )}
            {!selfie && !isHandsFree && (
              <Button
                label={t('selfie.handsFree')}
                variant="plain"
                onPress={() => setIsHandsFree(true)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
