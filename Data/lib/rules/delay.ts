import type { Tag } from '../schemas/tag';

export function isTagDelayed(
  { dueAt, deliveredAt }: Tag,
  nowMs: number,
): boolean {
  return dueAt !== null && deliveredAt === null && Date.parse(dueAt) < nowMs;
}
