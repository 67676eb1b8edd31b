import { expect, test } from 'vitest';

import { findSourceMatches, parsePlist, readAppFile } from './projectFiles';

const PERMISSION_REQUIREMENTS = {
  BLUETOOTH: {
    handler: 'Bluetooth',
    usageKey: 'NSBluetoothAlwaysUsageDescription',
  },
  CAMERA: { handler: 'Camera', usageKey: 'NSCameraUsageDescription' },
  LOCATION_WHEN_IN_USE: {
    handler: 'LocationWhenInUse',
    usageKey: 'NSLocationWhenInUseUsageDescription',
  },
};

const infoPlist = parsePlist('ios/Haulfinch/Info.plist');
const requestedPermissions = findSourceMatches(/'ios\.permission\.(\w+)'/g);

test('lists the requirements of every permission that the code requests', () => {
  expect(Object.keys(PERMISSION_REQUIREMENTS)).toEqual(requestedPermissions);
});

test.each(requestedPermissions)('has a usage description for %s', name => {
  expect(infoPlist[PERMISSION_REQUIREMENTS[name].usageKey]).toMatch(
    /^Haulfinch /,
  );
});

test('sets up exactly the requested permissions in the Podfile', () => {
  const expected = requestedPermissions.map(
    name => PERMISSION_REQUIREMENTS[name].handler,
  );

  const [, handlerList] = readAppFile('ios/Podfile').match(
    /^setup_permissions\(\[(.*?)\]\)/ms,
  );

  expect(handlerList.match(/\w+/g).sort()).toEqual(expected);
});

test('has no App Transport Security exception', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('declares the background fetch task', () => {
  expect(infoPlist).toMatchObject({
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    UIBackgroundModes: ['fetch'],
  });
});

test('adopts scenes, which the iOS 27 SDK requires', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
});

test('is entitled to time-sensitive notifications only', () => {
  expect(parsePlist('ios/Haulfinch/Haulfinch.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test.each(['EmailAddress', 'PhotosorVideos', 'PreciseLocation'])(
  'discloses %s in the privacy manifest',
  dataType => {
    const privacyManifest = parsePlist('ios/Haulfinch/PrivacyInfo.xcprivacy');

    const dataTypes = privacyManifest.NSPrivacyCollectedDataTypes.map(
      entry => entry.NSPrivacyCollectedDataType,
    );

    expect(dataTypes).toContain(`NSPrivacyCollectedDataType${dataType}`);
  },
);
