import { asHeard } from '../../../api/words/sound/as-heard.js';
import { readWordNet } from '../meaning/wordnet.js';
import { readWordUse } from '../speech/word-use.js';
import { gatherEvidence } from './evidence.js';
import { findLemmas, stemOf } from './stems.js';
import { traitsOf } from './usability.js';

const OTHER_ACCENT = { us: 'gb', gb: 'us' };

/**
 * By id, each offered entry with its `stemId`, its usability `traits`, the `ways` that it is heard, and its usual
 * `otherPhones` in the other accent. A dropped-g form takes after its `fullId`.
 */
export function describeRhymeWords({ entries, offeredCount, idOf, accent = 'us' }) {
  const isWord = (text) => idOf.get(text) < offeredCount;
  const entryOf = (text) => (isWord(text) ? entries[idOf.get(text)] : undefined);
  const wordNet = readWordNet();
  const lemmaOf = findLemmas(wordNet, isWord);
  const sources = { lemmaOf, wordNet, evidence: gatherEvidence(wordNet), wordUse: readWordUse() };

  return entries.slice(0, offeredCount).map((entry, id) => {
    const fullId = isWord(entry.fullForm) ? idOf.get(entry.fullForm) : id;
    const stem = stemOf(entries[fullId].word, lemmaOf, entryOf);
    return {
      ...entry,
      id,
      fullId,
      stemId: idOf.get(stem),
      traits: traitsOf({ ...entries[fullId], id: fullId, stem }, sources),
      ways: asHeard(entry.word, entry.pronunciations, isWord, accent),
      otherPhones: asHeard(entry.word, entry.otherPronunciations ?? [], isWord, OTHER_ACCENT[accent])[0]?.phones,
    };
  });
}
