import { expect, test } from 'vitest';

import { findDevelopmentSources } from './bundleSources';

test.each([
  'dev/fakes/FakeNetwork.ts',
  'test/support/renderApp.tsx',
  'App/app/App.test.tsx',
  'Data/lib/rules/condition.test.ts',
])('reports %s', source => {
  const sources = ['/repo/App/index.js', `/repo/${source}`];

  expect(findDevelopmentSources(sources, '/repo')).toEqual([source]);
});

test("accepts a dependency's own dev directory", () => {
  const sources = ['/repo/node_modules/library/dev/index.js'];

  expect(findDevelopmentSources(sources, '/repo')).toEqual([]);
});

test('accepts a repository that is cloned under a dev directory', () => {
  const sources = ['/home/dev/repo/App/index.js'];

  expect(findDevelopmentSources(sources, '/home/dev/repo')).toEqual([]);
});
