import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { filePickers } from './filePickers';
import { temporaryFiles } from './temporaryFiles';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const cameraDirectory = new Directory(Paths.cache, 'ImagePicker');
let savedImages;
let unreleasedObjects;
let fileCount = 0;

function createCachedFile(extension, byteCount = 10, directory = Paths.cache) {
  const file = new File(directory, `picked-${fileCount++}.${extension}`);
  file.create();
  file.write(new Uint8Array(byteCount));
  return file;
}

function createCameraFile(byteCount) {
  cameraDirectory.create({ idempotent: true });
  return createCachedFile('jpg', byteCount, cameraDirectory);
}

function createNativeObject(members) {
  const nativeObject = { ...members, release: () => unreleasedObjects.delete(nativeObject) };
  unreleasedObjects.add(nativeObject);
  return nativeObject;
}

/** Scripts the native manipulator with a source image, whose JPEG takes `fullQualityByteCount * compress` bytes. */
function scriptSourceImage(sourceSize, fullQualityByteCount = 1_000_000) {
  const createImage = (size) =>
    createNativeObject({
      ...size,
      async saveAsync({ format, compress }) {
        savedImages.push({ size, format });
        return createCachedFile('jpg', Math.round(fullQualityByteCount * compress));
      },
    });

  ImageManipulator.manipulate.mockImplementation(() => {
    const context = createNativeObject({
      size: sourceSize,
      resize: (size) => Object.assign(context, { size }),
      renderAsync: async () => createImage(context.size),
    });
    return context;
  });
}

function scriptPickedPhoto(launchPicker) {
  const original = createCachedFile('heic');
  launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: original.uri }] });
  return original;
}

beforeEach(() => {
  savedImages = [];
  unreleasedObjects = new Set();
  scriptSourceImage({ width: 3024, height: 4032 });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a 12-megapixel photo becomes a JPEG of 2,200 pixels on its long edge', async () => {
  scriptPickedPhoto(ImagePicker.launchCameraAsync);

  const photo = await filePickers.takePhoto();

  expect(savedImages).toEqual([{ size: { height: 2200 }, format: 'jpeg' }]);
  expect(photo).toMatchObject({ mime: 'image/jpeg', sizeBytes: 700_000 });
});

test('the quality drops until the photo is under 1 MB', async () => {
  scriptSourceImage({ width: 4032, height: 3024 }, 2_400_000);
  scriptPickedPhoto(ImagePicker.launchImageLibraryAsync);

  expect((await filePickers.pickPhoto()).sizeBytes).toBe(720_000);
});

test('a small image keeps its size, and is still encoded again to drop its location', async () => {
  scriptSourceImage({ width: 800, height: 600 });
  scriptPickedPhoto(ImagePicker.launchImageLibraryAsync);

  await filePickers.pickPhoto();

  expect(savedImages).toEqual([{ size: { width: 800, height: 600 }, format: 'jpeg' }]);
});

test('no decoded bitmap stays in memory after a photo', async () => {
  scriptPickedPhoto(ImagePicker.launchCameraAsync);

  await filePickers.takePhoto();

  expect(unreleasedObjects.size).toBe(0);
});

test("the camera's original is deleted", async () => {
  const original = scriptPickedPhoto(ImagePicker.launchCameraAsync);

  await filePickers.takePhoto();

  expect(original.exists).toBe(false);
});

test('the file picker opens when camera access is refused', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { uri } = createCachedFile('pdf', 2000);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'application/pdf', name: 'insurance.pdf' }] });

  expect(await filePickers.takePhoto()).toMatchObject({
    mime: 'application/pdf',
    name: 'insurance.pdf',
    sizeBytes: 2000,
  });
});

test('the file picker opens when Android 9 refuses the storage permission that its camera needs', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  getDocumentAsync.mockClear().mockResolvedValue({ canceled: true });

  await filePickers.takePhoto();

  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

test('cancelling the camera returns null', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePickers.takePhoto()).toBeNull();
});

test('an image that cannot be decoded fails with file_type', async () => {
  ImageManipulator.manipulate.mockReturnValue(
    createNativeObject({ renderAsync: () => Promise.reject(new Error('Could not load image')) }),
  );
  scriptPickedPhoto(ImagePicker.launchImageLibraryAsync);

  await expect(filePickers.pickPhoto()).rejects.toMatchObject({ code: 'file_type' });
});

test.each([
  ['deleteFile', (photo) => filePickers.deleteFile(photo)],
  ['deleteAll', () => temporaryFiles.deleteAll()],
])('%s removes a prepared photo', async (_name, deletePhoto) => {
  scriptPickedPhoto(ImagePicker.getPendingResultAsync);
  const photo = await filePickers.getPendingPhoto();
  expect(new File(photo.uri).exists).toBe(true);

  await deletePhoto(photo);

  expect(new File(photo.uri).exists).toBe(false);
});

describe('after Android kills the process during the camera', () => {
  beforeEach(() => ImagePicker.getPendingResultAsync.mockResolvedValue(null));

  test('the photo that the camera saved is recovered', async () => {
    createCameraFile(4000);

    expect(await filePickers.getPendingPhoto()).toMatchObject({ mime: 'image/jpeg' });
  });

  test('a cancelled capture recovers nothing', async () => {
    createCameraFile(0);

    expect(await filePickers.getPendingPhoto()).toBeNull();
  });

  test('a file from before the capture is not taken for its photo', async () => {
    createCameraFile(4000);
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    await filePickers.takePhoto();

    expect(await filePickers.getPendingPhoto()).toBeNull();
  });

  test('no original stays on disk', async () => {
    const originals = [createCameraFile(4000), createCameraFile(4000)];

    await filePickers.getPendingPhoto();

    expect(originals.filter((file) => file.exists)).toEqual([]);
  });
});
