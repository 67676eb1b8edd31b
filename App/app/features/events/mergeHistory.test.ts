import { expect, test } from 'vitest';

import { mergeHistory } from './mergeHistory';

function buildEvent(tagSeq) {
  return { tagSeq, occurredAt: `2024-06-10T08:0${tagSeq}:00.000Z` };
}

function mergeSeqs({
  serverSeqs,
  queuedSeqs,
  hasNextServerPage = false,
  hasNextQueuePage = false,
}) {
  const serverItems = serverSeqs
    .map(buildEvent)
    .map(event => ({ ...event, kind: 'event', event }));
  return mergeHistory(
    { items: serverItems, hasNextPage: hasNextServerPage },
    { items: queuedSeqs.map(buildEvent), hasNextPage: hasNextQueuePage },
  ).map(({ kind, event }) => `${kind} ${event.tagSeq}`);
}

test("lists an event that is in both sources once, as the server's", () => {
  expect(mergeSeqs({ serverSeqs: [2, 1], queuedSeqs: [3, 2] })).toEqual([
    'queuedEvent 3',
    'event 2',
    'event 1',
  ]);
});

test("withholds queued events that are older than the server's loaded pages", () => {
  expect(
    mergeSeqs({ serverSeqs: [5], queuedSeqs: [6, 1], hasNextServerPage: true }),
  ).toEqual(['queuedEvent 6', 'event 5']);
});

test("withholds server entries that are older than the queue's loaded pages", () => {
  expect(
    mergeSeqs({ serverSeqs: [1], queuedSeqs: [6], hasNextQueuePage: true }),
  ).toEqual(['queuedEvent 6']);
});
