import { lexiconAsset } from './lexicon-assets';

/** The bytes of a bundled file: 'words', 'definitions' or an accent's. */
export async function readLexiconFile(name) {
  const response = await fetch(lexiconAsset(name).uri);
  if (!response.ok) throw new Error(`The lexicon's ${name} file answered with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
