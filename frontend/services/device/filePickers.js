import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { ApiError } from '../api/ApiError';
import { convertToJpeg } from './photoPreparation';
import { deleteCachedFile, deleteCameraFiles, getTemporaryFile, listCameraFiles } from './temporaryFiles';

const PDF_MIME_TYPE = 'application/pdf';
const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };

async function moveToTemporaryFile(file, { mime, extension, name }) {
  const destination = getTemporaryFile(`${randomUUID()}.${extension}`);
  await file.move(destination);
  return { uri: destination.uri, mime, sizeBytes: destination.size, name: name ?? destination.name };
}

async function preparePhoto(uri) {
  try {
    return await moveToTemporaryFile(await convertToJpeg(uri), { mime: 'image/jpeg', extension: 'jpg' });
  } catch {
    throw new ApiError({ code: 'file_type' });
  } finally {
    deleteCachedFile(uri);
  }
}

async function preparePickedPhoto(result) {
  const asset = result?.assets?.[0];
  return asset ? preparePhoto(asset.uri) : null;
}

async function pickDocument() {
  const result = await getDocumentAsync({ type: [PDF_MIME_TYPE, 'image/*'], copyToCacheDirectory: true });
  if (result.canceled) return null;

  const [{ uri, mimeType, name }] = result.assets;
  const isPdf = mimeType === PDF_MIME_TYPE || name.toLowerCase().endsWith('.pdf');
  return isPdf
    ? moveToTemporaryFile(new File(uri), { mime: PDF_MIME_TYPE, extension: 'pdf', name })
    : preparePhoto(uri);
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return pickDocument();
  // getPendingPhoto relies on any file there being this capture's.
  deleteCameraFiles();
  try {
    return await preparePickedPhoto(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS));
  } catch (error) {
    // Up to Android 9, opening the camera also asks for the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return pickDocument();
    throw error;
  }
}

/**
 * Returns the photo of a capture that a restart interrupted. expo-image-picker keeps the result only when Android
 * destroys the activity. When it kills the process for memory, only the file that the camera saved remains.
 */
async function getPendingPhoto() {
  try {
    const result = await ImagePicker.getPendingResultAsync();
    const photo = result?.assets?.[0] ?? listCameraFiles().find((file) => file.size > 0);
    return photo ? await preparePhoto(photo.uri) : null;
  } finally {
    deleteCameraFiles();
  }
}

/** Each picker resolves to `{uri, mime, sizeBytes, name}`, or to null when the user cancels. */
export const filePickers = {
  takePhoto,
  pickPhoto: async () => preparePickedPhoto(await ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS)),
  pickDocument,
  getPendingPhoto,
  deleteFile: (file) => deleteCachedFile(file.uri),
};
