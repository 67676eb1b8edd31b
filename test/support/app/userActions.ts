import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import type { PermissionGroup } from '../../../dev/fakes/FakePermissions';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

/** Replaces a field's text and leaves the field. */
export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
}

/** Revokes a permission, and refuses each later prompt for it. */
export function denyPermission(
  { permissions }: FakeServices,
  group: PermissionGroup,
) {
  permissions.setUserChoice(group, 'deny');
  permissions.setGranted(group, false);
}

export async function openTab(title: string) {
  fireEvent.press(
    await screen.findByLabelText(`${title} tab`, { exact: false }),
  );
}
