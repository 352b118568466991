import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.cache, 'outgoing');

/** Returns a file in the one directory that holds readable documents, so that all of them can be deleted at once. */
export function getTemporaryFile(fileName) {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Deletes a copy in the app's cache. A file anywhere else is the user's original, and stays. */
export function deleteCachedFile(uri) {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** Returns the files in the directory where expo-image-picker has the camera save its photo. */
export function listCameraFiles() {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  return directory.exists ? directory.list() : [];
}

export function deleteCameraFiles() {
  listCameraFiles().forEach((file) => file.delete());
}

export const temporaryFiles = {
  async deleteAll() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
