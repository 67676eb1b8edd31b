import { v7 as createId } from 'uuid';

import {
  appendNameSuffix,
  createTag,
  type CreateTagBody,
  type Tag,
  type User,
} from '@haulfinch/data';

import {
  type Database,
  type Queryable,
  runTransactionWithClient,
} from '../../database/createDatabase';
import { HttpError } from '../../http/errors';
import { resolveProfileId } from '../templates/queries';
import { recordConfigurationChange } from '../timeline/recordChanges';
import { applyEarlierSetup } from './applyEarlierSetup';
import { findOwnerOrgId, findRegisteredTag, insertTag } from './queries';

const NAME_SUFFIX_LENGTH = 4;

/**
 * A set-up can arrive long after it was made, with events queued behind it, so
 * a conflict inside the organisation is resolved instead of refused.
 */
export function registerTag(
  database: Database,
  user: User,
  body: CreateTagBody,
): Promise<Tag> {
  return runTransactionWithClient(database, async (transaction, client) => {
    const id = body.id ?? createId();
    const profileId = await resolveProfileId(
      transaction,
      user.orgId,
      body.profileId,
    );

    for (let attemptIndex = 0; ; attemptIndex++) {
      const name = getCandidateName(body, attemptIndex);
      const tag = createTag({ ...body, id, name, profileId }, user, Date.now());
      if (await insertTag(transaction, tag)) {
        await recordConfigurationChange(transaction, {
          previousTag: null,
          tag,
          user,
        });
        return tag;
      }

      const registeredTag = await findRegisteredTag(transaction, tag);
      if (registeredTag) {
        const context = { transaction, client, user };
        return applyEarlierSetup(context, registeredTag.id, tag);
      }
      await assertIdentifiersAreAvailable(transaction, tag);
    }
  });
}

/** "Pallet 7", then "Pallet 7 E5F6", then "Pallet 7 E5F6-2" and so on. */
function getCandidateName(
  { name, deviceId }: CreateTagBody,
  attemptIndex: number,
): string {
  if (attemptIndex === 0) return name;
  const digits = deviceId.slice(-NAME_SUFFIX_LENGTH);
  return appendNameSuffix(
    name,
    attemptIndex === 1 ? digits : `${digits}-${attemptIndex}`,
  );
}

async function assertIdentifiersAreAvailable(
  transaction: Queryable,
  tag: Tag,
): Promise<void> {
  if (await findOwnerOrgId(transaction, 'deviceId', tag.deviceId)) {
    throw new HttpError(409, {
      code: 'deviceTaken',
      message: 'This tag is registered to another organisation.',
    });
  }
  if (await findOwnerOrgId(transaction, 'id', tag.id)) {
    throw new HttpError(409, {
      code: 'idTaken',
      message: 'This set-up belongs to another tag. Set the tag up again.',
    });
  }
}
