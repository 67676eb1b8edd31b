import path from 'node:path';

import { expect, test } from 'vitest';

import {
  findAppFiles,
  findElements,
  findSourceMatches,
  parseXml,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
// Resources with the prefix abc_ belong to AppCompat.
const APP_REFERENCE_PATTERN = /^@\w+\/(?!abc_)/;

function listDefinedResources() {
  return findAppFiles(`${MAIN_DIRECTORY}/res`, /\.(png|xml)$/).flatMap(
    filePath => {
      const { dir, name } = path.parse(filePath);
      const [resourceType] = path.basename(dir).split('-');
      if (resourceType !== 'values') return [`@${resourceType}/${name}`];
      return [...parseXml(filePath).documentElement.children].map(
        element => `@${element.tagName}/${element.getAttribute('name')}`,
      );
    },
  );
}

function listReferencedResources() {
  const values = findAppFiles(MAIN_DIRECTORY, /\.xml$/)
    .flatMap(filePath => findElements(parseXml(filePath), '*'))
    .flatMap(element => [
      element.textContent,
      ...[...element.attributes].map(({ value }) => value),
    ]);
  return [...new Set(values)].filter(value =>
    APP_REFERENCE_PATTERN.test(value),
  );
}

test.each(listReferencedResources())('defines %s', reference => {
  expect(listDefinedResources()).toContain(reference);
});

test('defines the notification icon that the code names', () => {
  const [iconName] = findSourceMatches(/smallIcon: '(\w+)'/g);

  expect(listDefinedResources()).toContain(`@drawable/${iconName}`);
});
