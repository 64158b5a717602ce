// What each word can be in a phrase. The closed classes are model-written; the open ones come from WordNet.
import sumBy from 'lodash/sumBy.js';

import { ADJECTIVE, ADVERB, NOUN, VERB } from '../../../api/lexicon/parts-of-speech.js';
import { inflect } from '../meaning/inflect.js';

const CLOSED_CLASSES = {
  object: 'me you it her him them us ya',
  pointer: 'this that',
  article: 'a an the',
  owner: 'my your',
  otherOwner: 'his her our',
  chooser: 'no every one all last next',
  // The flat ones go with any word, and add nothing to it.
  flatChooser: 'this that same some any each',
  amount: 'all some one any each none half both most',
  number: 'two three four five six seven eight nine ten',
  degree: 'so too',
  flatDegree: 'very not',
  frequency: 'never always still',
  particle: 'up down out off over away back through around along apart aside behind ahead',
  // These open a longer phrase more often than they close one: believe in, fed by.
  looseParticle: 'on in by',
  place: 'here there now again home tonight today alone together forever anymore inside outside',
  preposition: `in on at by for from with like about above after against around before behind below beneath beside
    between beyond inside into near over past through under upon within without across`,
  of: 'of',
  to: 'to',
  and: 'and',
  or: 'or',
  // These are in no pattern, whatever WordNet says of them: "are" is no unit of area here.
  grammar: `i he she we they its their one's am is are was were be been being has had does did shall should will would can
    could may might must but nor if as than then because while when where why how what who whom which these those such
    just also quite rather even only ever yet else other others own more most much many few less least both either
    neither several per via yeah yes oh okay ok um uh huh hey well really actually probably basically maybe
    though although however therefore anyway anyways pretty darn hello hi till whatever`,
};

// Each inflection's tag, and roughly what share of the word's uses it takes.
const FORMS = {
  [NOUN]: { noun: 0.7, plural: 0.3 },
  [VERB]: { verb: 0.45, verbS: 0.08, past: 0.2, participle: 0.15, verbIng: 0.12 },
  [ADJECTIVE]: { adjective: 0.9, comparative: 0.06, superlative: 0.04 },
  [ADVERB]: { adverb: 1 },
};

/** Maps a word to `{ [tag]: chance }`. A word of a closed class is surely of each class that lists it. */
export function tagWords({ sensesOf }, isWord) {
  const tagsOf = new Map();
  for (const [lemma, senses] of sensesOf) {
    if (!isWord(lemma)) continue;
    for (const part of [NOUN, VERB, ADJECTIVE, ADVERB]) {
      const own = senses.filter(({ synset, isName }) => synset.part === part && !isName);
      if (own.length === 0) continue;
      const uses = sumBy(own, ({ count, number }) => count + 1 / number);
      const spellings = [[lemma], ...inflect(lemma, part, isWord)];
      Object.entries(FORMS[part]).forEach(([tag, share], slot) => {
        for (const word of spellings[slot]) {
          const tags = tagsOf.get(word) ?? {};
          tagsOf.set(word, { ...tags, [tag]: (tags[tag] ?? 0) + uses * share });
        }
      });
    }
  }
  for (const tags of tagsOf.values()) {
    const total = sumBy(Object.values(tags));
    for (const tag of Object.keys(tags)) tags[tag] /= total;
  }
  const closed = new Map();
  for (const [tag, words] of Object.entries(CLOSED_CLASSES))
    for (const word of words.split(/\s+/)) closed.set(word, { ...closed.get(word), [tag]: 1, isClosed: true });
  for (const word of ['home', 'back', 'past', 'like']) Object.assign(closed.get(word), tagsOf.get(word));
  return new Map([...tagsOf, ...closed]);
}
