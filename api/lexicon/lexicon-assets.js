import { Asset } from 'expo-asset';

const FILES = {
  words: () => require('../../assets/lexicon/words.bin'),
  definitions: () => require('../../assets/lexicon/definitions.bin'),
};

export const lexiconAsset = (name) => Asset.fromModule(FILES[name]());
