import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { discardLeftCopies } from './files';

// Enough for a faint background.
const LONGEST_SIDE = 1280;
const CAMERA_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** Lets the writer pick a photo. Resolves to a small copy as a data URI, or to null if they cancel. */
export async function pickImage() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets ? shrink(assets[0]).finally(discardLeftCopies) : null;
}

async function shrink({ uri, width, height, mimeType }) {
  const size = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  // JPEG is far smaller, but turns what is transparent black.
  const format = CAMERA_TYPES.includes(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  const { base64 } = await image.saveAsync({ format, compress: 0.6, base64: true });
  return `data:image/${format};base64,${base64}`;
}
