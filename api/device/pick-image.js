import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Enough for a faint background, and far below the size of the largest value that Android can read back.
const LONGEST_SIDE = 1280;

/** Lets the writer pick a photo. Resolves to a small copy as a data URI, or to null if they cancel. */
export async function pickImage() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!assets) return null;
  const [{ uri, width, height }] = assets;
  const size = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.6, base64: true });
  return `data:image/jpeg;base64,${base64}`;
}
