import { File } from 'expo-file-system';

import { lexiconAsset } from './lexicon-assets';

/** The bytes of the bundled 'words' or 'definitions' file. */
export async function readLexiconFile(name) {
  // Android unpacks assets into a cache that it may clear, so the path is asked for on every read.
  const { localUri } = await lexiconAsset(name).downloadAsync();
  return new File(localUri).bytes();
}
