import { access, constants, link, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../../startup';

/** Creates `mediaDirectory` if it is missing. Throws StartupError unless the process can write to it. */
export async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  await mkdir(mediaDirectory, { recursive: true })
    .then(() => access(mediaDirectory, constants.W_OK))
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(`Cannot write to MEDIA_DIRECTORY ${mediaDirectory} (${error.code}).`);
    });
}

/** `ownerId` and `photoId` must be validated UUIDs, because they become path segments. */
export function getPhotoPath(mediaDirectory: string, ownerId: string, photoId: string): string {
  return path.join(mediaDirectory, ownerId, `${photoId}.jpg`);
}

function getTemporaryPath(photoPath: string): string {
  return `${photoPath}.tmp`;
}

/** A renamed file survives a power failure only once its directory is flushed. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    // Windows cannot flush a directory.
    if (process.platform !== 'win32') await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Replaces the file atomically, so that a concurrent download never reads part of an image. */
export async function writePhotoFile(photoPath: string, jpegBytes: Uint8Array): Promise<void> {
  const temporaryPath = getTemporaryPath(photoPath);
  await mkdir(path.dirname(photoPath), { recursive: true });
  await writeFile(temporaryPath, jpegBytes, { flush: true });
  await rename(temporaryPath, photoPath);
  await flushDirectory(path.dirname(photoPath));
}

export function readPhotoFile(photoPath: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return readFile(photoPath).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

/** A hard link copies no bytes, and leaves the source intact if the surrounding transaction rolls back. */
export async function linkPhotoFile(sourcePath: string, targetPath: string): Promise<void> {
  await mkdir(path.dirname(targetPath), { recursive: true });
  await link(sourcePath, targetPath).catch((error: NodeJS.ErrnoException) => {
    // EEXIST follows an attempt that rolled back, and ENOENT a restore whose media backup lacked the file.
    if (error.code !== 'EEXIST' && error.code !== 'ENOENT') throw error;
  });
}

/** Also deletes the temporary file, which remains if a process is killed during an upload. */
export async function deletePhotoFile(photoPath: string): Promise<void> {
  await rm(getTemporaryPath(photoPath), { force: true });
  await rm(photoPath, { force: true });
}

export async function deletePhotoDirectory(mediaDirectory: string, ownerId: string): Promise<void> {
  await rm(path.join(mediaDirectory, ownerId), { recursive: true, force: true });
}
