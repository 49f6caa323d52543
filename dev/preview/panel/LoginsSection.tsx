import { useMutation, useQuery } from '@tanstack/react-query';
import type { TestLogin } from '../../testLogins';
import {
  NEXT_SESSION_STORAGE_KEY,
  type PreviewSession,
} from '../previewBridge';
import { fetchPanelData } from './fetchPanelData';
import { PanelSection } from './PanelSection';
import { SIMULATED_CITIES } from './simulatedCities';
import { useSimulation } from './useSimulation';

export function LoginsSection({
  onSessionStored,
}: {
  onSessionStored: () => void;
}) {
  const [, changeSimulation] = useSimulation();
  const logins = useQuery({
    queryKey: ['logins'],
    queryFn: () => fetchPanelData<TestLogin[]>('/logins'),
  });
  const signIn = useMutation({
    mutationFn: ({ memberId }: TestLogin) =>
      fetchPanelData<PreviewSession>(`/logins/${memberId}/session`, 'POST'),
    onSuccess(session, { city }) {
      // The app reports its position on start, which would otherwise move the member.
      changeSimulation({ coordinates: SIMULATED_CITIES[city] });
      sessionStorage.setItem(NEXT_SESSION_STORAGE_KEY, JSON.stringify(session));
      onSessionStored();
    },
  });

  return (
    <PanelSection
      title="Test logins"
      hint="Choose one to sign in, or type its address in the app."
      error={logins.error ?? signIn.error}
    >
      <ul>
        {logins.data?.map(login => (
          <li key={login.memberId}>
            <button
              className="login"
              disabled={signIn.isPending}
              onClick={() => signIn.mutate(login)}
            >
              <img src={login.avatarUrl ?? undefined} alt="" />
              <span className="row-text">
                <strong>{login.firstName}</strong>
                <span>
                  {login.description} in {login.city}
                </span>
                <span className="hint">{login.email}</span>
              </span>
            </button>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
