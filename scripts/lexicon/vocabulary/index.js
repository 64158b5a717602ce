import { createLetterModel } from '../../../api/words/letter-model.js';
import { readCheckedDictionary } from './checked-dictionary.js';
import { droppedGEntriesFor } from './dropped-g.js';
import { buildEntries } from './entries.js';
import { chooseOffered } from './offered.js';
import { DEVICE_MIN_GAIN, examplesFrom, trainLetterModel } from './train-letter-model.js';

/**
 * Every word that the lexicon knows, with its id: those that may be offered first, commonest first and dropped-g
 * forms last, then the rest from A to Z. `sections` holds the models of letters and sounds for the device.
 */
export function buildVocabulary() {
  const checked = readCheckedDictionary();
  const { dictionary, fitWords, alignment } = checked;
  const prunedModel = trainLetterModel(examplesFrom(dictionary, fitWords), alignment);
  const known = buildEntries(checked, createLetterModel(prunedModel(-Infinity)));

  const droppedG = droppedGEntriesFor(known, checked);
  const { ranked, unranked } = chooseOffered(known, checked, droppedG.length);
  ranked.forEach((entry, id) => (entry.rank = id + 1));
  const offered = [...ranked, ...unranked, ...droppedG];
  for (const entry of offered) entry.isOffered = true;
  const sung = new Set(droppedG.map(({ word }) => word));
  const queryOnly = known.filter(({ word, isOffered }) => !isOffered && dictionary.has(word) && !sung.has(word));
  const entries = [...offered, ...queryOnly.sort((a, b) => (a.word < b.word ? -1 : 1))];
  return {
    entries,
    offeredCount: offered.length,
    idOf: new Map(entries.map(({ word }, id) => [word, id])),
    sections: { ...prunedModel(DEVICE_MIN_GAIN), pairingCosts: alignment.pairingCosts },
  };
}
