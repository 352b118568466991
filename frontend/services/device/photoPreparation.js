import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// About 190 dpi on an A4 page, at which 8-point print stays legible.
const MAX_EDGE_PIXELS = 2200;
const MAX_PHOTO_BYTE_COUNT = 1_000_000;
const JPEG_QUALITIES = [0.7, 0.5, 0.3, 0.15];

async function renderScaledImage(uri) {
  // Loading applies the EXIF orientation, so these dimensions are the upright ones.
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) <= MAX_EDGE_PIXELS) return image;

  const size = image.width >= image.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
  try {
    return await ImageManipulator.manipulate(image).resize(size).renderAsync();
  } finally {
    image.release();
  }
}

/**
 * Returns a new upright JPEG file of the image at `uri`. Every image is encoded again, whatever its name claims:
 * that converts HEIC and drops the EXIF block, with its location.
 */
export async function convertToJpeg(uri) {
  const image = await renderScaledImage(uri);
  try {
    let file = null;
    for (const compress of JPEG_QUALITIES) {
      file?.delete();
      file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      if (file.size < MAX_PHOTO_BYTE_COUNT) break;
    }
    return file;
  } finally {
    image.release();
  }
}
