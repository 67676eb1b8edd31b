import { expect, test } from 'vitest';

import { FakeReadOutSink } from '../../../../dev/fakes/bluetooth/FakeReadOutSink';
import { buildEventInput } from '../../../../test/support/builders';
import { EventBatcher } from './EventBatcher';

test('a batch is overdue 4 s after its first event, despite later events', () => {
  const batcher = new EventBatcher(new FakeReadOutSink(), 0);

  batcher.addEvent(buildEventInput({ tagSeq: 1 }), 0);
  batcher.addEvent(buildEventInput({ tagSeq: 2 }), 3000);

  expect(batcher.isOverdue(4000)).toBe(true);
});
