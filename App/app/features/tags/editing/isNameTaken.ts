import { getNameKey, type Tag } from '@haulfinch/data';

export const NAME_TAKEN_MESSAGE = 'Another tag already has this name';

export function isNameTaken(
  tags: ReadonlyMap<string, Tag>,
  name: string,
  ownDeviceId: string,
): boolean {
  const nameKey = getNameKey(name);
  return [...tags.values()].some(
    tag => tag.deviceId !== ownDeviceId && getNameKey(tag.name) === nameKey,
  );
}
