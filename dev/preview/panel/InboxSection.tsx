import { useQuery } from '@tanstack/react-query';
import type { ReceivedMail } from '../../mailInbox';
import { fetchPanelData } from './fetchPanelData';
import { PanelSection } from './PanelSection';

const POLL_INTERVAL_MS = 1000;
const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

function InboxRow({ mail }: { mail: ReceivedMail }) {
  const [code] = SIGN_IN_CODE_PATTERN.exec(mail.text) ?? [];
  return (
    <li className="mail">
      <details>
        <summary className="row-text">
          <strong>{mail.to}</strong>
          <span className="hint">
            {mail.to.includes('@') ? 'E-mail' : 'SMS'} ·{' '}
            {new Date(mail.receivedAt).toLocaleTimeString()}
          </span>
        </summary>
        <p dir="auto">{mail.text}</p>
      </details>
      {code && (
        <button
          className="button code"
          title="Copy the code"
          onClick={() => navigator.clipboard.writeText(code)}
        >
          {code}
        </button>
      )}
    </li>
  );
}

export function InboxSection() {
  const { data: mails = [], error } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => fetchPanelData<ReceivedMail[]>('/inbox'),
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <PanelSection
      title="Inbox"
      hint="Sign-in codes sent by e-mail or SMS arrive here."
      error={error}
    >
      {mails.length === 0 ? (
        <p className="empty">Nothing yet. Sign up with any address.</p>
      ) : (
        <ul className="inbox">
          {mails.map(mail => (
            <InboxRow key={mail.to + mail.receivedAt} mail={mail} />
          ))}
        </ul>
      )}
    </PanelSection>
  );
}
