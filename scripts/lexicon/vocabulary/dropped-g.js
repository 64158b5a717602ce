import { countSyllables, toArpabet } from '../../../api/lexicon/phones.js';
import { withoutG } from '../../../api/words/pronounce.js';
import { inflectionOf } from './dictionary.js';

const MAX_SYLLABLES = 3;
// Long words drop their g only if they are common.
const RAREST_PLACE = { short: 60000, long: 16000 };
const NOT_VERBS = /^(?:nothing|something|morning|evening|darling|ceiling)$/;

/** An entry for each -ing word that a singer would clip, with that word as its `fullForm`: runnin'. */
export function droppedGEntriesFor(entries, { fitWords }) {
  const isSung = ({ word, place, pronunciations: [usual], commonerSpelling, isProper }) =>
    /IH0 NG$/.test(toArpabet(usual)) &&
    word.endsWith('ing') &&
    fitWords.has(word) &&
    !(commonerSpelling || isProper) &&
    countSyllables(usual) <= MAX_SYLLABLES &&
    place <= (countSyllables(usual) === 2 ? RAREST_PLACE.short : RAREST_PLACE.long) &&
    (NOT_VERBS.test(word) || inflectionOf(word, (stem) => fitWords.has(stem)) || /^(?:be|do|go)ing$/.test(word));
  return entries
    .filter((entry) => entry.place !== undefined && isSung(entry))
    .sort((a, b) => a.place - b.place)
    .map((entry) => ({
      ...entry,
      word: entry.word.replace(/g$/, "'"),
      fullForm: entry.word,
      pronunciations: entry.pronunciations.map(withoutG),
      otherSpellings: undefined,
      variety: undefined,
    }));
}
