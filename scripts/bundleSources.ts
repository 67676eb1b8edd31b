import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['benchmarks', 'dev', 'test'];
const TEST_FILE_PATTERN = /\.test\.[cm]?[jt]sx?$/;

/**
 * Returns the absolute paths in `sources` that a release bundle must not
 * contain, relative to `rootDirectory`.
 */
export function findDevelopmentSources(
  sources: string[],
  rootDirectory: string,
): string[] {
  return sources
    .map(source => path.relative(rootDirectory, source))
    .filter(isDevelopmentSource);
}

function isDevelopmentSource(relativePath: string): boolean {
  return (
    TEST_FILE_PATTERN.test(relativePath) ||
    DEVELOPMENT_DIRECTORIES.some(directory =>
      relativePath.startsWith(directory + path.sep),
    )
  );
}
