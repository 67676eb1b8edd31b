import { existsSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  findAppFiles,
  findSourceMatches,
  getAppPath,
  parsePlist,
  readAppFile,
} from './projectFiles';
import {
  listBuildPhaseFileNames,
  listBuildSettingValues,
  listReferencedPaths,
} from './xcodeProject';

const CATALOG_DIRECTORY = 'ios/Haulfinch/Images.xcassets';

const infoPlist = parsePlist('ios/Haulfinch/Info.plist');

function listCatalogImagePaths() {
  return findAppFiles(CATALOG_DIRECTORY, /Contents\.json$/).flatMap(
    filePath => {
      const { images = [] } = JSON.parse(readAppFile(filePath));
      return images.map(({ filename }) => path.join(filePath, '..', filename));
    },
  );
}

test.each([
  ...listReferencedPaths(),
  ...listCatalogImagePaths(),
  `${CATALOG_DIRECTORY}/${infoPlist.UILaunchScreen.UIColorName}.colorset`,
  `${CATALOG_DIRECTORY}/${infoPlist.UILaunchScreen.UIImageName}.imageset`,
])('has the referenced file %s', filePath => {
  expect(existsSync(getAppPath(filePath))).toBe(true);
});

test.each([
  ['INFOPLIST_FILE', 'Haulfinch/Info.plist'],
  ['CODE_SIGN_ENTITLEMENTS', 'Haulfinch/Haulfinch.entitlements'],
  ['MARKETING_VERSION', JSON.parse(readAppFile('package.json')).version],
])('sets %s to %s in both configurations', (name, expected) => {
  expect(listBuildSettingValues(name)).toEqual([expected, expected]);
});

test.each(findAppFiles('ios/Haulfinch', /\.swift$/))(
  'compiles %s',
  filePath => {
    expect(listBuildPhaseFileNames('PBXSourcesBuildPhase')).toContain(
      path.basename(filePath),
    );
  },
);

test.each(findSourceMatches(/'(Inter-\w+)'/g))('links the font %s', family => {
  expect(listBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain(
    `${family}.ttf`,
  );
  expect(infoPlist.UIAppFonts).toContain(`${family}.ttf`);
});

test('registers the icon font, which its pod copies', () => {
  expect(infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
});

test('has a 1024 px app icon without an alpha channel', async () => {
  const icon = sharp(
    getAppPath(CATALOG_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'),
  );

  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test.each([
  '"RCTUserInterfaceStyleDidChangeNotification"',
  '"traitCollection"',
])('uses the constant %s as React Native defines it', literal => {
  expect(readAppFile('ios/Haulfinch/SceneDelegate.swift')).toContain(literal);
  expect(
    readAppFile('../node_modules/react-native/React/Base/RCTConstants.m'),
  ).toContain(literal);
});
