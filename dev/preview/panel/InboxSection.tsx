import { DRIVER_EMAIL, MANAGER_EMAIL } from '../../demo/demoAccounts';
import type { ControlApi } from '../controlApi';
import { usePolledValue } from './usePolledValue';

export function InboxSection({ controlApi }: { controlApi: ControlApi }) {
  const { value: entries, hasFailed } = usePolledValue(controlApi.getInbox);
  const codeEntries = entries?.filter(entry => entry.signInCode) ?? [];
  const alertEntries = entries?.filter(entry => !entry.signInCode) ?? [];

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
        {entries && codeEntries.length === 0 && (
          <li>Sign-in codes arrive here.</li>
        )}
        {codeEntries.map(({ index, recipient, signInCode }) => (
          <li key={index}>
            {recipient} <strong>{signInCode}</strong>
          </li>
        ))}
      </ul>
      {alertEntries.length > 0 && (
        <ul className="alert-mail" aria-label="Alert e-mails">
          {alertEntries.map(({ index, recipient, subject, text }) => (
            <li key={index}>
              <details>
                <summary>{subject}</summary>
                <p>To {recipient}</p>
                <p>{text.trim()}</p>
              </details>
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}
