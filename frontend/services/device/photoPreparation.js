import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// About 190 dpi on an A4 page, at which 8-point print stays legible.
const MAX_EDGE_PIXELS = 2200;
const MAX_PHOTO_BYTE_COUNT = 1_000_000;
const JPEG_QUALITIES = [0.7, 0.5, 0.3, 0.15];

async function renderScaledImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Loading applies the EXIF orientation, so these dimensions are the upright ones.
    const image = await context.renderAsync();
    if (Math.max(image.width, image.height) <= MAX_EDGE_PIXELS) return image;

    const size = image.width >= image.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
    image.release();
    return await context.resize(size).renderAsync();
  } finally {
    // The context holds a bitmap, 48 MB for 12 megapixels, and does not report that to the garbage collector.
    context.release();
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
