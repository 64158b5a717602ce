// How well are unknown words pronounced? Hides one word family in ten, trains and prunes the letter model as the
// build does, and asks for the hidden words.
import { firstSlotOf } from '../api/lexicon/word-table.js';
import { createLetterModel } from '../api/words/letter-model.js';
import { countSyllables, isPrimary, toArpabet } from '../api/lexicon/phones.js';
import { createPronouncerFrom } from '../api/words/pronounce.js';
import { learnAlignment } from './lexicon/vocabulary/alignment.js';
import { readCheckedDictionary } from './lexicon/vocabulary/checked-dictionary.js';
import { stemRankOf } from './lexicon/vocabulary/ranking.js';
import { DEVICE_MIN_GAIN, examplesFrom, trainLetterModel } from './lexicon/vocabulary/train-letter-model.js';

// Coarse on purpose: love, loved, lovers, lovely and unloving must all fall on the same side.
const familyOf = (word) =>
  word
    .replace(/^(?:un|re|dis|mis|non|pre)(?=.{4})/, '')
    .replace(/(?<=.{3})(?:'s|s|e|y|ie|i|ed|er|est|ing|ly|ness|less|ful|ment|able|ish)+$/, '')
    .replace(/(.)\1$/, '$1')
    .slice(0, 6);
const isHidden = (word) => firstSlotOf(familyOf(word), 2 ** 16) % 10 === 0;

const exactTailOf = (phones) => toArpabet(phones.slice(phones.findIndex(isPrimary)));
// What a rhyme ignores: secondary stress, which weak vowel is used, and cot against caught.
const heardTailOf = (phones) =>
  exactTailOf(phones)
    .replaceAll('2', '0')
    .replaceAll('IH0', 'AH0')
    .replace(/AO(\d)(?! R)/g, 'AA$1');

const { sources, dictionary, realWords, fitWords } = readCheckedDictionary();
const examples = examplesFrom(dictionary, fitWords);
const hidden = examples.filter(({ word }) => isHidden(word));
const shown = examples.filter(({ word }) => !isHidden(word));
const guess = createLetterModel(trainLetterModel(shown, learnAlignment(shown))(DEVICE_MIN_GAIN));

const pronounce = createPronouncerFrom((text) => {
  if (!dictionary.has(text) || (text.length > 1 && isHidden(text))) return undefined;
  return { pronunciations: dictionary.get(text), rank: realWords.has(text) ? stemRankOf(text, sources) : Infinity };
}, guess);

function report(name, say) {
  const said = hidden.map(({ word }) => ({ phones: say(word) ?? [], listed: dictionary.get(word) }));
  const share = (keyOf) => {
    const right = said.filter(({ phones, listed }) => listed.map(keyOf).includes(keyOf(phones)));
    return `${((100 * right.length) / said.length).toFixed(1)}%`;
  };
  console.log(
    `${name}: rhyme tail ${share(heardTailOf)}, exact tail ${share(exactTailOf)}, syllables ${share(countSyllables)}`,
  );
}

console.log(`${hidden.length} hidden words, ${shown.length} to learn from`);
report('Letter model alone', guess);
report('Known stems first', (word) => pronounce(word).pronunciations[0]);
