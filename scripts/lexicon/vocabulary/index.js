import { createLetterModel } from '../../../api/words/letter-model.js';
import { readCheckedDictionary } from './checked-dictionary.js';
import { buildEntries } from './entries.js';
import { chooseOffered } from './offered.js';
import { DEVICE_MIN_GAIN, examplesFrom, trainLetterModel } from './train-letter-model.js';

/**
 * Every word that the lexicon knows, with its id: those that may be offered first, commonest first, then the rest
 * from A to Z. `sections` holds the letter model for the device.
 */
export function buildVocabulary() {
  const checked = readCheckedDictionary();
  const { dictionary, fitWords, alignment } = checked;
  const prunedModel = trainLetterModel(examplesFrom(dictionary, fitWords), alignment);
  const known = buildEntries(checked, createLetterModel(prunedModel(-Infinity)));

  const { ranked, unranked } = chooseOffered(known, checked);
  ranked.forEach((entry, id) => (entry.rank = id + 1));
  const offered = [...ranked, ...unranked];
  for (const entry of offered) entry.isOffered = true;
  const queryOnly = known.filter(({ word, isOffered }) => !isOffered && dictionary.has(word));
  const entries = [...offered, ...queryOnly.sort((a, b) => (a.word < b.word ? -1 : 1))];
  return {
    entries,
    offeredCount: offered.length,
    idOf: new Map(entries.map(({ word }, id) => [word, id])),
    sections: prunedModel(DEVICE_MIN_GAIN),
  };
}
