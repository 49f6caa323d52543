import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useRef } from 'react';
import { InboxSection } from './InboxSection';
import { LoginsSection } from './LoginsSection';
import { PhoneSection } from './PhoneSection';
import { PushSection } from './PushSection';
import './workbench.css';

const queryClient = new QueryClient();

/** The app at phone size, with the dev panel beside it. */
export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const restartApp = () => frameRef.current?.contentWindow?.location.reload();
  const getPushGateway = () =>
    frameRef.current?.contentWindow?.previewDevice?.pushGateway;

  return (
    <QueryClientProvider client={queryClient}>
      <div className="workbench">
        <iframe ref={frameRef} className="phone" title="Homefolk" src="/" />
        <div className="panel">
          <header className="panel-header">
            <h1>Homefolk</h1>
            <p className="hint">
              Dev panel. Each browser tab is a separate phone.
            </p>
            <a className="button" href="/" target="_blank" rel="noopener">
              Open a second phone
            </a>
          </header>
          <LoginsSection onSessionStored={restartApp} />
          <div className="panel-column">
            <InboxSection />
            <PhoneSection onRestart={restartApp} />
            <PushSection getGateway={getPushGateway} onRestart={restartApp} />
          </div>
        </div>
      </div>
    </QueryClientProvider>
  );
}
