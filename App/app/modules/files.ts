import { fromByteArray } from 'react-native-quick-base64';

import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type {
  FileDirectory,
  FileLocation,
  Files,
} from '@app/services/photoServices';

const DIRECTORY_PATHS: Record<FileDirectory, string> = {
  uploads: `${DocumentDirectoryPath}/photo-uploads`,
  cache: `${CachesDirectoryPath}/photos`,
};

export const files: Files = {
  getUri,
  deleteFile,
  hasFile: file => exists(getPath(file)),

  async listFiles(directory) {
    await mkdir(DIRECTORY_PATHS[directory]);
    const entries = await readDir(DIRECTORY_PATHS[directory]);
    return entries.map(({ name, size, mtime }) => ({
      directory,
      name,
      sizeBytes: size,
      modifiedAtMs: mtime?.getTime() ?? 0,
    }));
  },

  async copyFile(sourceUri, destination) {
    await mkdir(DIRECTORY_PATHS[destination.directory]);
    await copyFile(sourceUri, getPath(destination));
  },

  async writeFile(file, bytes) {
    const partialPath = `${getPath(file)}.partial`;
    await mkdir(DIRECTORY_PATHS[file.directory]);
    await writeFile(partialPath, fromByteArray(bytes), 'base64');
    // iOS refuses to move onto an existing file.
    await deleteFile(file);
    await moveFile(partialPath, getPath(file));
  },

  appendToForm(form, fieldName, file) {
    form.append(fieldName, {
      uri: getUri(file),
      name: file.name,
      type: 'image/jpeg',
    });
  },
};

function getPath({ directory, name }: FileLocation): string {
  return `${DIRECTORY_PATHS[directory]}/${name}`;
}

function getUri(file: FileLocation): string {
  return `file://${getPath(file)}`;
}

async function deleteFile(file: FileLocation): Promise<void> {
  try {
    await unlink(getPath(file));
  } catch (error) {
    if (await exists(getPath(file))) throw error;
  }
}
