import { expect, test } from 'vitest';

import { EMPTY_TAG_FILTER, filterTagItems } from './tagFilter';

const DEFAULTS = {
  tagId: 'tag',
  model: 'T-100',
  status: 'ok',
  batteryPct: 20,
  profileId: null,
};

const ITEMS = [
  { title: 'Crème fraîche 7', deviceId: 'A4C138000001', status: 'violation' },
  {
    title: 'Łosoś',
    deviceId: 'A4C138000007',
    batteryPct: 0,
    profileId: 'chilled',
  },
  { title: 'Tulips', deviceId: 'A4C138000003', model: 'T-200', batteryPct: 19 },
  {
    title: 'FFEE00000004',
    deviceId: 'FFEE00000004',
    tagId: null,
    status: 'new',
  },
  {
    title: 'FFEE00000005',
    deviceId: 'FFEE00000005',
    tagId: null,
    status: 'unidentified',
  },
].map(item => ({ ...DEFAULTS, ...item }));

test.each([
  [{ conditions: ['violation'] }, ['Crème fraîche 7']],
  [{ conditions: ['violation', 'ok'] }, ['Crème fraîche 7', 'Łosoś', 'Tulips']],
  [{ models: ['T-200'] }, ['Tulips']],
  [{ requiresLowBattery: true }, ['Łosoś', 'Tulips']],
  [{ profileIds: ['chilled'] }, ['Łosoś']],
  [{ profileIds: [null] }, ['Crème fraîche 7', 'Tulips']],
  [{ registrations: ['new'] }, ['FFEE00000004']],
  [{ registrations: ['registered'] }, ['Crème fraîche 7', 'Łosoś', 'Tulips']],
  [{ requiresLowBattery: true, models: ['T-100'] }, ['Łosoś']],
  [{ searchText: ' FRAICHE  creme' }, ['Crème fraîche 7']],
  [{ searchText: 'losos' }, ['Łosoś']],
  [{ searchText: 'túlips' }, ['Tulips']],
  [{ searchText: 'c1:38:00:00:03' }, ['Tulips']],
  [{ searchText: '7' }, ['Crème fraîche 7']],
])('the filter %j matches %j', (criteria, expectedTitles) => {
  const matches = filterTagItems(ITEMS, { ...EMPTY_TAG_FILTER, ...criteria });

  expect(matches.map(item => item.title)).toEqual(expectedTitles);
});
