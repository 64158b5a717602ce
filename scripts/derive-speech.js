// Derives the committed tables of spoken English from the trigram model in Debian's pocketsphinx-en-us package.
import { readFileSync } from 'node:fs';
import sortBy from 'lodash/sortBy.js';

import { readWordNet } from './lexicon/meaning/wordnet.js';
import { findCandidates } from './lexicon/phrases/candidates.js';
import { choosePhrases } from './lexicon/phrases/choose.js';
import { gatherEvidence } from './lexicon/rhymes/evidence.js';
import { readLanguageModel } from './lexicon/speech/language-model.js';
import { writeTable } from './lexicon/speech/tables.js';
import { wordRowsOf } from './lexicon/speech/word-use.js';
import { ORDINARY_SIZE } from './lexicon/vocabulary/selection.js';
import { readSources } from './lexicon/vocabulary/sources.js';

const [file = '/usr/share/pocketsphinx/model/en-us/en-us.lm.bin'] = process.argv.slice(2);
const model = readLanguageModel(readFileSync(file));
const wordRows = wordRowsOf(model);
writeTable('words', wordRows);

const { sizes, names, junkWords, subtitlePlaces } = readSources();
const wordNet = readWordNet();
const { breadth, cliches } = gatherEvidence(wordNet);
const speechRanks = new Map(sortBy(wordRows, ([, rarity]) => rarity).map(([word], place) => [word, place + 1]));
const evidence = {
  // The model spells letters and syllables out (i phone), so the shortest words are seldom what they seem.
  isWord: (word) => sizes.get(word) <= ORDINARY_SIZE && !junkWords.has(word) && /^(?:.{3,}|go|do)$/.test(word),
  canBeName: (word) => names.has(word),
  isOnlyName: (word) => names.has(word) && !sizes.has(word),
  idioms: new Set([...wordNet.sensesOf.keys(), ...breadth.keys(), ...cliches].filter((text) => text.includes(' '))),
  speechRankOf: (word) => speechRanks.get(word),
  // The subtitles' ranking has no single letters.
  filmRankOf: (word) => subtitlePlaces.get(word) ?? (word.length === 1 ? 1 : subtitlePlaces.size),
};
writeTable('phrases', choosePhrases(findCandidates(model, wordNet, evidence), evidence));
