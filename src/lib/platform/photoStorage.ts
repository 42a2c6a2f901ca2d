import { Directory, File, Paths } from 'expo-file-system';

const PHOTO_DIRECTORY_NAME = 'photos';
const FILE_EXTENSION = '.jpg';
/** Where expo-image-picker and expo-image-manipulator write, under the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
/** Room for a full-size capture and its reduced copy. */
const MIN_FREE_BYTES = 20_000_000;

/** The files of photos. A localUri is relative to the document directory, because iOS moves that directory. */
export interface PhotoStorage {
  /** Copies the file at sourceUri, and returns the localUri of the copy. */
  storeFile(photoId: string, sourceUri: string): Promise<string>;
  /** Writes a downloaded JPEG, and returns its localUri. */
  storeBytes(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Returns an absolute URI that is valid until the app exits, or null if the file is missing. */
  resolveUri(localUri: string): Promise<string | null>;
  listPhotoIds(): Promise<string[]>;
  deleteFiles(photoIds: string[]): Promise<void>;
  deleteTemporaryFile(uri: string): void;
  /** Deletes temporary files too. */
  deleteAllFiles(): Promise<void>;
  hasFreeSpace(): boolean;
}

function getLocalUri(photoId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}${FILE_EXTENSION}`;
}

function getPhotoFile(photoId: string): File {
  return new File(Paths.document, getLocalUri(photoId));
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createPhotoStorage(): PhotoStorage {
  return {
    async storeFile(photoId, sourceUri) {
      getPhotoDirectory().create({ idempotent: true });
      await new File(sourceUri).copy(getPhotoFile(photoId), { overwrite: true });
      return getLocalUri(photoId);
    },
    async storeBytes(photoId, bytes) {
      getPhotoDirectory().create({ idempotent: true });
      getPhotoFile(photoId).write(bytes);
      return getLocalUri(photoId);
    },
    async resolveUri(localUri) {
      const file = new File(Paths.document, localUri);
      return file.exists ? file.uri : null;
    },
    async listPhotoIds() {
      const directory = getPhotoDirectory();
      return directory.exists ? directory.list().map(({ name }) => name.replace(FILE_EXTENSION, '')) : [];
    },
    async deleteFiles(photoIds) {
      photoIds.map(getPhotoFile).forEach(deleteIfPresent);
    },
    deleteTemporaryFile(uri) {
      if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
    },
    async deleteAllFiles() {
      deleteIfPresent(getPhotoDirectory());
      TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
    },
    hasFreeSpace: () => Paths.availableDiskSpace >= MIN_FREE_BYTES,
  };
}
