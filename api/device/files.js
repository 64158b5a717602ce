import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import attempt from 'lodash/attempt.js';
import { Platform, Share } from 'react-native';

const JSON_TYPE = 'application/json';

// Neither leaves a file behind.
const NOT_SAVING = ['com.apple.UIKit.activity.CopyToPasteboard', 'com.apple.UIKit.activity.Print'];

// Where Expo's libraries put their copies, in the app's cache.
const COPY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

const discard = (file) => attempt(() => file.delete());

// Android's share sheet cannot save to the phone, and does not say what was chosen.
async function saveToFolder(files) {
  let folder;
  try {
    folder = await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') return 'cancelled';
    throw error;
  }
  for (const { name, text } of files) {
    const file = folder.createFile(name, JSON_TYPE);
    try {
      file.write(text);
    } catch (error) {
      discard(file);
      throw error;
    }
  }
  return 'saved';
}

// React Native's share sheet says whether it was dismissed, which expo-sharing's does not.
async function share(files) {
  for (const { name, text } of files) {
    const copy = new File(Paths.cache, name);
    try {
      copy.create({ overwrite: true });
      copy.write(text);
      const { action } = await Share.share({ url: copy.uri }, { excludedActivityTypes: NOT_SAVING });
      if (action !== Share.sharedAction) return 'cancelled';
    } finally {
      discard(copy);
    }
  }
  return 'saved';
}

/** Lets the writer put `{ name, text }` files somewhere. Resolves to 'saved' or 'cancelled', or on the web 'unknown'. */
export const saveJsonFiles = (files) => (Platform.OS === 'android' ? saveToFolder(files) : share(files));

/** Resolves to `{ size, readText(), release() }`, or to null when the writer cancels. */
export async function pickTextFile() {
  // Any type, since mail and chat apps often pass JSON on as plain text or as unknown bytes.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  const copy = new File(assets[0].uri);
  return { size: copy.size, readText: () => copy.text(), release: () => discard(copy) };
}

/** Deletes the copies of exported and picked files that a kill, or an earlier release, left in the app's cache. */
export function discardLeftCopies() {
  const isCopy = ({ name }) => COPY_FOLDERS.includes(name) || name.startsWith('rhyme-search-backup-');
  attempt(() => Paths.cache.list().filter(isCopy).forEach(discard));
}
