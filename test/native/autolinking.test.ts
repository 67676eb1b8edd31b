import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import {
  findElements,
  getAppPath,
  parseXml,
  readAppFile,
} from './projectFiles';

const CODEGEN_TIMEOUT_MS = 120_000;
const GRADLE_FILES = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
const GRADLE_MODULE_PATH_PATTERN =
  /(?:\.\.\/\.\.\/node_modules|\$nodeModulesDir)\/([\w@./-]+)/g;

const config = JSON.parse(runReactNativeCli('config'));
const libraries = Object.values(config.dependencies).map(library => ({
  ...library,
  directory: path.relative(getAppPath(), library.root),
}));

function runReactNativeCli(...cliArguments) {
  return execFileSync(
    process.execPath,
    [getAppPath('../node_modules/react-native/cli.js'), ...cliArguments],
    { cwd: getAppPath(), encoding: 'utf8' },
  );
}

function listPermissionNames(manifestPath) {
  return findElements(parseXml(manifestPath), 'uses-permission').map(element =>
    element.getAttribute('android:name'),
  );
}

/** Omits the libraries that ship their generated code. */
function listCodegenNames() {
  return libraries
    .map(
      ({ directory }) =>
        JSON.parse(readAppFile(`${directory}/package.json`)).codegenConfig,
    )
    .filter(
      codegenConfig => codegenConfig && !codegenConfig.includesGeneratedCode,
    )
    .map(({ name }) => name);
}

function listGradleModulePaths() {
  const source = GRADLE_FILES.map(name => readAppFile(`android/${name}`)).join(
    '\n',
  );
  return [
    ...new Set(
      [...source.matchAll(GRADLE_MODULE_PATH_PATTERN)].map(match => match[1]),
    ),
  ];
}

test.each(libraries)('links $name on both platforms', ({ platforms }) => {
  expect(existsSync(platforms.android.sourceDir)).toBe(true);
  expect(existsSync(platforms.ios.podspecPath)).toBe(true);
});

test.each(listGradleModulePaths())(
  'hoists %s, as Gradle expects',
  modulePath => {
    expect(existsSync(getAppPath('../node_modules', modulePath))).toBe(true);
  },
);

test("declares or removes every permission in a library's manifest", () => {
  const libraryPermissions = libraries
    .map(({ directory }) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(getAppPath(manifestPath)))
    .flatMap(listPermissionNames);

  expect(
    listPermissionNames('android/app/src/main/AndroidManifest.xml'),
  ).toEqual(expect.arrayContaining(libraryPermissions));
});

test.each(['android', 'ios'])(
  "generates every library's %s bindings",
  platform => {
    const outputDirectory = mkdtempSync(
      path.join(tmpdir(), 'haulfinch-codegen-'),
    );
    onTestFinished(() => rmSync(outputDirectory, { recursive: true }));

    runReactNativeCli(
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    );

    const outputPaths = readdirSync(outputDirectory, { recursive: true }).join(
      '\n',
    );
    expect(
      listCodegenNames().filter(name => !outputPaths.includes(name)),
    ).toEqual([]);
  },
  CODEGEN_TIMEOUT_MS,
);
