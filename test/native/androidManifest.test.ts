import { existsSync } from 'node:fs';

import { expect, test } from 'vitest';

import {
  findElements,
  findSourceMatches,
  getAppPath,
  parseXml,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const INSTALL_TIME_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.INTERNET',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

const manifest = parseXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const [application] = findElements(manifest, 'application');
const permissions = findElements(manifest, 'uses-permission').filter(
  element => element.getAttribute('tools:node') !== 'remove',
);

function getName(element) {
  return element.getAttribute('android:name');
}

test('declares exactly the permissions that the app uses', () => {
  const expected = [
    ...findSourceMatches(/'(android\.permission\.\w+)'/g),
    // Requested through react-native-notify-kit.
    'android.permission.POST_NOTIFICATIONS',
    ...INSTALL_TIME_PERMISSIONS,
  ];

  expect(permissions.map(getName).sort()).toEqual(expected.sort());
});

test('limits only the legacy Bluetooth permissions by API level', () => {
  const limitedPermissions = permissions.filter(element =>
    element.hasAttribute('android:maxSdkVersion'),
  );

  expect(limitedPermissions.map(getName)).toEqual([
    'android.permission.BLUETOOTH',
    'android.permission.BLUETOOTH_ADMIN',
  ]);
});

test.each(['application', 'activity'])('has the class of its %s', tagName => {
  const [element] = findElements(manifest, tagName);
  const fileName = `${getName(element).slice(1)}.kt`;

  expect(
    existsSync(getAppPath(MAIN_DIRECTORY, 'java/com/haulfinch/app', fileName)),
  ).toBe(true);
});

test('keeps the activity when the font scale changes', () => {
  const [activity] = findElements(manifest, 'activity');

  const configChanges = activity.getAttribute('android:configChanges');

  expect(configChanges.split('|')).toContain('fontScale');
});

test("leaves cleartext to React Native's plugin, which allows it only in debug builds", () => {
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
    '${usesCleartextTraffic}',
  );
});

test('disables backup', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('android:dataExtractionRules')).toBe(
    '@xml/data_extraction_rules',
  );
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes all data from %s',
  tagName => {
    const rules = parseXml(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    );
    const [section] = findElements(rules, tagName);

    const domains = findElements(section, 'exclude').map(element =>
      element.getAttribute('domain'),
    );

    expect(domains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);
