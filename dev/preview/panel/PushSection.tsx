import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type {
  NotificationData,
  PushNotification,
} from '../../../mobile/src/device';
import { LAUNCH_TAP_STORAGE_KEY } from '../../standIns/browser/notificationCenter';
import type { LocalPushGateway } from '../../standIns/localPushGateway';
import { fetchPanelData } from './fetchPanelData';
import { PanelSection } from './PanelSection';
import { SelectField } from './SelectField';

const POLL_INTERVAL_MS = 1000;

const TARGET_TYPES = {
  Requests: 'request',
  Verification: 'verification',
  'Privacy controls': 'privacy_controls',
  'A deleted post': 'post',
};

/** Plays the push vendor: takes the server's push to this phone and hands it to the app. */
async function deliverServerPush(gateway: LocalPushGateway | undefined) {
  const endpointId = gateway?.getRegistration()?.endpointId;
  if (!gateway || !endpointId) {
    return null;
  }
  const push = await fetchPanelData<PushNotification | null>(
    `/pushes/${endpointId}`,
    'DELETE',
  );
  if (push) {
    gateway.emitNotification(push);
  }
  return push;
}

interface PushSectionProps {
  getGateway: () => LocalPushGateway | undefined;
  onRestart: () => void;
}

export function PushSection({ getGateway, onRestart }: PushSectionProps) {
  const [targetType, setTargetType] = useState(TARGET_TYPES.Requests);
  const { error } = useQuery({
    queryKey: ['pushes'],
    queryFn: () => deliverServerPush(getGateway()),
    refetchInterval: POLL_INTERVAL_MS,
  });

  function createData(): NotificationData {
    return { targetType, targetId: crypto.randomUUID() };
  }

  function sendTestPush() {
    getGateway()?.emitNotification({
      id: crypto.randomUUID(),
      title: 'Test notification',
      body: 'Tap to open its target.',
      data: createData(),
    });
  }

  function startFromTap() {
    sessionStorage.setItem(
      LAUNCH_TAP_STORAGE_KEY,
      JSON.stringify(createData()),
    );
    onRestart();
  }

  return (
    <PanelSection
      title="Push"
      hint="The server's pushes show on this phone while it is signed in and allows notifications."
      error={error}
    >
      <SelectField
        label="A test notification opens"
        options={TARGET_TYPES}
        value={targetType}
        onChange={setTargetType}
      />
      <div className="fields">
        <button className="button" onClick={sendTestPush}>
          Send a test
        </button>
        <button className="button" onClick={startFromTap}>
          Start from a tap
        </button>
      </div>
    </PanelSection>
  );
}
