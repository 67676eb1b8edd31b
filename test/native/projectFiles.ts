import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';

export function getAppPath(...segments) {
  return path.join(import.meta.dirname, '../../App', ...segments);
}

export function readAppFile(filePath) {
  return readFileSync(getAppPath(filePath), 'utf8');
}

/** Returns the paths under `directory` that match `pattern`, relative to App/. */
export function findAppFiles(directory, pattern) {
  return readdirSync(getAppPath(directory), { recursive: true })
    .map(entry => path.join(directory, entry))
    .filter(filePath => pattern.test(filePath));
}

export function parseXml(filePath) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readAppFile(filePath), 'text/xml');
}

export function findElements(node, tagName) {
  return [...node.getElementsByTagName(tagName)];
}

export function parsePlist(filePath) {
  return plist.parse(readAppFile(filePath));
}

/** Returns the distinct first groups of `pattern` in the shipped source, sorted. */
export function findSourceMatches(pattern) {
  const matches = findAppFiles('app', /(?<!\.test)\.tsx?$/)
    .flatMap(filePath => [...readAppFile(filePath).matchAll(pattern)])
    .map(match => match[1]);
  return [...new Set(matches)].sort();
}
