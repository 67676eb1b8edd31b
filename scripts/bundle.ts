import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { z } from 'zod';

import { findDevelopmentSources } from './bundleSources';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'App');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const execFileAsync = promisify(execFile);
const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

async function runMetro(platform: string, bundlePath: string): Promise<void> {
  const { stderr } = await execFileAsync(
    process.execPath,
    [
      path.join(MODULES_DIRECTORY, 'react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in the native builds, hermesc optimises instead of a minifier.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { cwd: APP_DIRECTORY },
  );
  process.stderr.write(stderr);
}

function assertReleaseSources(sourceMapPath: string): void {
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  const developmentSources = findDevelopmentSources(sources, ROOT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development sources:\n${developmentSources.join('\n')}`,
    );
  }
}

async function compileBytecode(
  bundlePath: string,
  bytecodePath: string,
): Promise<void> {
  const executable = HERMESC_BY_HOST[process.platform];
  if (!executable) {
    throw new Error(`hermesc has no build for platform ${process.platform}`);
  }
  // As in the native builds, -output-source-map moves the debug information
  // out of the bytecode.
  await execFileAsync(
    path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', executable),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
}

async function buildBundle(platform: string): Promise<void> {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  await runMetro(platform, bundlePath);
  assertReleaseSources(`${bundlePath}.map`);
  await compileBytecode(bundlePath, bytecodePath);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${sizeMb} MB`);
}

await Promise.all([buildBundle('android'), buildBundle('ios')]);
