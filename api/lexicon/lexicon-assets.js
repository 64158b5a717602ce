import { Asset } from 'expo-asset';

const FILES = {
  words: () => require('../../assets/lexicon/words.bin'),
  us: () => require('../../assets/lexicon/us.bin'),
  gb: () => require('../../assets/lexicon/gb.bin'),
  definitions: () => require('../../assets/lexicon/definitions.bin'),
};

export const lexiconAsset = (name) => Asset.fromModule(FILES[name]());
