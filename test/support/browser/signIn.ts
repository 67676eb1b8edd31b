import type { Phone } from './openPhone';

/** Signs in with the code from the panel's inbox, grants the permissions, and waits for Nearby. */
export async function signIn(
  { app, panel }: Phone,
  email: string,
): Promise<void> {
  const inbox = panel.getByRole('list', { name: 'Inbox' });
  // A loaded inbox has at least one row: an e-mail or its empty state.
  await inbox.getByRole('listitem').first().waitFor();
  const previousCodes = await inbox.getByRole('strong').allTextContents();

  await app.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();

  let newEntries = inbox.getByRole('listitem').filter({ hasText: email });
  for (const code of previousCodes) {
    newEntries = newEntries.filter({ hasNotText: code });
  }
  const code = await newEntries.getByRole('strong').first().innerText();

  await app.getByRole('textbox', { name: 'Code' }).fill(code);
  await app.getByRole('button', { name: 'Continue' }).click();
  await app.getByRole('heading', { name: 'Nearby' }).waitFor();
}
