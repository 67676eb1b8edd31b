import { DRIVER_EMAIL, MANAGER_EMAIL } from '../../demo/demoAccounts';
import type { ControlApi } from '../controlApi';
import { usePolledValue } from './usePolledValue';

export function InboxSection({ controlApi }: { controlApi: ControlApi }) {
  const { value: entries, hasFailed } = usePolledValue(controlApi.getInbox);

  return (
    <section>
      <h2>Inbox</h2>
      <p>
        Sign in as <code>{DRIVER_EMAIL}</code> or <code>{MANAGER_EMAIL}</code>.
      </p>
      <ul className="inbox" aria-label="Inbox">
        {hasFailed && (
          <li role="alert">The development server is not running.</li>
        )}
        {entries?.length === 0 && <li>Sign-in codes arrive here.</li>}
        {entries?.map(entry => (
          <li key={entry.index}>
            {entry.signInCode ? (
              <>
                {entry.recipient} <strong>{entry.signInCode}</strong>
              </>
            ) : (
              <details>
                <summary>{entry.subject}</summary>
                <p>To {entry.recipient}</p>
                <p>{entry.text}</p>
              </details>
            )}
          </li>
        ))}
      </ul>
    </section>
  );
}
