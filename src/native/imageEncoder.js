import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { AppError } from '../domain/errors';

// A limit on the area, not on the longer side, keeps the text of a long screenshot legible.
const MAX_PIXEL_COUNT = 8_000_000;
const COMPRESSION_QUALITY = 0.85;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

function isPngFile(file) {
  const handle = file.open();
  try {
    const header = handle.readBytes(PNG_SIGNATURE.length);
    return PNG_SIGNATURE.every((byte, index) => header[index] === byte);
  } finally {
    handle.close();
  }
}

/** Android's JPEG encoder turns transparent pixels black, which hides dark text. WebP has alpha. */
export function selectSaveFormat(file) {
  return Platform.OS === 'android' && isPngFile(file) ? SaveFormat.WEBP : SaveFormat.JPEG;
}

async function renderImage(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function decodeImage(uri) {
  try {
    return await renderImage(ImageManipulator.manipulate(uri));
  } catch (error) {
    throw new AppError('unsupported_file', `Cannot decode the image at uri=${uri}`, {
      cause: error,
    });
  }
}

/** Releases `image` if it returns a smaller copy. */
async function limitPixelCount(image) {
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
  if (scale >= 1) {
    return image;
  }
  try {
    const width = Math.floor(image.width * scale);
    return await renderImage(ImageManipulator.manipulate(image).resize({ width }));
  } finally {
    image.release();
  }
}

/**
 * Writes the image to the cache in `format` and returns its URI. Both platforms apply the EXIF
 * orientation when decoding, and encode only the pixels.
 */
export async function encodeUprightImage(uri, format) {
  const image = await limitPixelCount(await decodeImage(uri));
  try {
    const result = await image.saveAsync({ format, compress: COMPRESSION_QUALITY });
    return result.uri;
  } finally {
    image.release();
  }
}
