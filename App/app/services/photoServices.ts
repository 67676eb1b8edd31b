export type ImageSource = 'camera' | 'gallery';

/** A temporary file, which the system can delete once the app has closed. */
export interface PickedImage {
  uri: string;
  sizeBytes: number;
  pixelCount: number;
}

export type PickFailure =
  'permissionDenied' | 'cameraUnavailable' | 'unreadable';

export type PickResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: PickFailure };

export interface ImagePicker {
  pickImage(source: ImageSource): Promise<PickResult>;
  /** Deletes the temporary file. Never rejects. */
  releaseImage(image: PickedImage): Promise<void>;
}

/** The system can empty `cache`, but not `uploads`. */
export type FileDirectory = 'uploads' | 'cache';

/** Relative, because iOS changes the container's path when the app is updated. */
export interface FileLocation {
  directory: FileDirectory;
  name: string;
}

export interface FileEntry extends FileLocation {
  sizeBytes: number;
  modifiedAtMs: number;
}

/** A `FormData`. React Native's takes `{ uri, name, type }` instead of a `Blob`. */
interface MultipartForm {
  append(fieldName: string, value: unknown): void;
}

export interface Files {
  /** Valid until the process ends, so it must not be stored. */
  getUri(file: FileLocation): string;
  hasFile(file: FileLocation): Promise<boolean>;
  listFiles(directory: FileDirectory): Promise<FileEntry[]>;
  copyFile(sourceUri: string, destination: FileLocation): Promise<void>;
  /** Never leaves a partly written `file`. */
  writeFile(file: FileLocation, bytes: Uint8Array): Promise<void>;
  /** Resolves also when `file` does not exist. */
  deleteFile(file: FileLocation): Promise<void>;
  appendToForm(
    form: MultipartForm,
    fieldName: string,
    file: FileLocation,
  ): void;
}

export interface PhotoServices {
  imagePicker: ImagePicker;
  files: Files;
}
