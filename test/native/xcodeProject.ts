import path from 'node:path';

import xcode from 'xcode';

import { getAppPath } from './projectFiles';

const project = xcode
  .project(getAppPath('ios/Haulfinch.xcodeproj/project.pbxproj'))
  .parseSync();
const { objects } = project.hash.project;

/** The parser keeps the quotation marks of a quoted value. */
function getObjectPath(object) {
  return (object.path ?? '').replaceAll('"', '');
}

function listFilePaths(objectId, parentDirectory) {
  const object =
    objects.PBXGroup[objectId] ?? objects.PBXFileReference[objectId];
  if (object.sourceTree !== '"<group>"' || object.path === 'Pods') return [];
  const objectPath = path.join(parentDirectory, getObjectPath(object));
  if (!object.children) return [objectPath];
  return object.children.flatMap(({ value }) =>
    listFilePaths(value, objectPath),
  );
}

/** Omits build products, SDK frameworks and the output of `pod install`. */
export function listReferencedPaths() {
  return listFilePaths(project.getFirstProject().firstProject.mainGroup, 'ios');
}

export function listBuildPhaseFileNames(phaseType) {
  const [phase] = Object.values(objects[phaseType]);
  return phase.files.map(({ value }) => {
    const { fileRef } = objects.PBXBuildFile[value];
    return path.basename(getObjectPath(objects.PBXFileReference[fileRef]));
  });
}

/** Returns the value in each build configuration that defines `name`. */
export function listBuildSettingValues(name) {
  return Object.values(objects.XCBuildConfiguration).flatMap(
    configuration => configuration.buildSettings?.[name] ?? [],
  );
}
