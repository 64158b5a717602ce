import { File } from 'expo-file-system';

import { lexiconAsset } from './lexicon-assets';

/** The bytes of a bundled file: 'words', 'definitions' or an accent's. */
export async function readLexiconFile(name) {
  // Android unpacks assets into a cache that it may clear, so the path is asked for on every read.
  const { localUri } = await lexiconAsset(name).downloadAsync();
  return new File(localUri).bytes();
}
