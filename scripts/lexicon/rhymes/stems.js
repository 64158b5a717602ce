import { toArpabet } from '../../../api/lexicon/phones.js';
import { inflect } from '../meaning/inflect.js';

const SHORTEST_PART = 3;
const PREFIX = /^(?:a|be|de|dis|en|fore|mis|out|over|pre|re|un|under|up|in|im|il|ir|non|any|every|some|no|to)-?$/;
// Words that are mostly suffixes: donate is not built on ate.
const SUFFIX = /^(?:ate|age|ant|ion|able|ally|ice)s?$/;

const totalCount = (senses) => senses.reduce((sum, { count }) => sum + count + 0.5, 0);

/** Maps each inflected word to its dictionary form, unless it is mostly a word of its own (ground, evening). */
export function findLemmas({ sensesOf }, isWord) {
  const likeliest = new Map();
  for (const [lemma, senses] of sensesOf) {
    if (!isWord(lemma)) continue;
    for (const part of new Set(senses.map(({ synset }) => synset.part))) {
      const weight = totalCount(senses.filter((sense) => sense.synset.part === part && !sense.isName));
      for (const form of inflect(lemma, part, isWord).flat()) {
        if (form !== lemma && weight > (likeliest.get(form)?.weight ?? 0)) likeliest.set(form, { lemma, weight });
      }
    }
  }
  const lemmaOf = new Map();
  for (const [form, { lemma, weight }] of likeliest) {
    if (weight > totalCount(sensesOf.get(form) ?? [])) lemmaOf.set(form, lemma);
  }
  return lemmaOf;
}

// The two weak vowels are written for each other.
const soundsOf = ({ pronunciations }) => ` ${toArpabet(pronunciations[0])}`.replaceAll('IH0', 'AH').replace(/\d/g, '');

/** The word that a compound ends in, in sound as in spelling: night for midnight, but not ear for wear. */
function headOf(entry, entryOf) {
  const { word } = entry;
  for (let cut = 1; cut <= word.length - SHORTEST_PART; cut++) {
    const [opening, head] = [word.slice(0, cut), entryOf(word.slice(cut))];
    const isWholePart =
      PREFIX.test(opening) ||
      (cut >= SHORTEST_PART && entryOf(opening.replace(/-$/, '')) && !SUFFIX.test(word.slice(cut)));
    if (head && isWholePart && soundsOf(entry).endsWith(soundsOf(head))) return head.word;
  }
  return undefined;
}

/** The word that `word` is built on, through inflections and compounds: night for midnights, homie for homies. */
export function stemOf(word, lemmaOf, entryOf) {
  const singular = word.replace(/s$/, '');
  const lemma = lemmaOf.get(word) ?? (entryOf(singular) && !entryOf(word).size ? singular : word);
  const head = headOf(entryOf(word), entryOf) ?? headOf(entryOf(lemma), entryOf);
  return head ? (lemmaOf.get(head) ?? head) : lemma;
}
