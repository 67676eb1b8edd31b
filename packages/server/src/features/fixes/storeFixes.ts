import { v7 as createId } from 'uuid';

import {
  applyPosition,
  type BatchResponse,
  clampToPresent,
  type FixInput,
  type User,
} from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { lockTag, saveTag } from '../tags/queries';
import { insertFixes } from './insertFixes';

export function storeFixes(
  database: Database,
  user: User,
  tagId: string,
  fixes: readonly FixInput[],
): Promise<Omit<BatchResponse, 'rejected'>> {
  return database.transaction().execute(async transaction => {
    let tag = await lockTag(transaction, user.orgId, tagId);
    if (fixes.length === 0) return { insertedCount: 0, duplicateCount: 0, tag };

    const nowMs = Date.now();
    const rows = fixes.map(fix => ({
      ...fix,
      id: fix.id ?? createId(),
      tagId,
      recordedAt: clampToPresent(fix.recordedAt, nowMs),
    }));
    const insertedFixes = await insertFixes(transaction, user, rows);
    for (const fix of insertedFixes) {
      tag = applyPosition(tag, fix, fix.recordedAt);
    }

    return {
      insertedCount: insertedFixes.length,
      duplicateCount: fixes.length - insertedFixes.length,
      tag: await saveTag(transaction, tag),
    };
  });
}
