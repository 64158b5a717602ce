import memoize from 'lodash/memoize.js';
import { ENTRY_PARTS } from '../../../api/lexicon/entry-format.js';
import { ADJECTIVE } from '../../../api/lexicon/parts-of-speech.js';
import { linkedSynsets } from './wordnet.js';

const GRAMMAR_PARTS = ['pronoun', 'determiner', 'contraction'];
const OPEN_PARTS = ['noun', 'adjective', 'interjection'];
const LEAST_CONTENT_WEIGHT = 4;
const NEGATING_PREFIXES = ['un', 'in', 'im', 'il', 'ir', 'dis', 'non', 'mis'];

/** The synsets opposite to one. A satellite adjective (cheerful) takes its head's (happy), with their satellites. */
function oppositesOf(synset) {
  const heads = synset.isSatellite ? linkedSynsets(synset, 'similar') : [synset];
  const opposites = heads.flatMap((head) => linkedSynsets(head, 'antonym'));
  if (synset.part !== ADJECTIVE) return opposites;
  return opposites.flatMap((opposite) => [opposite, ...linkedSynsets(opposite, 'similar', 'seeAlso')]);
}

/**
 * `excludedFor(lemma)` gives the lemmas that must not be among its synonyms, however closely the sources tie them:
 * its own forms, its opposites, and words that mean it only as an insult.
 */
export function createExclusions({ lemmas, readingsOf, sensesIn, synsetsMentioning }) {
  const lemmasIn = (synset) => (sensesIn.get(synset) ?? []).map((sense) => sense.term.lemma);
  const oppositeLemmasOf = memoize((synset) => oppositesOf(synset).flatMap(lemmasIn));
  const synsetsOf = (lemma) => lemma.terms.flatMap((term) => term.senses.map((sense) => sense.synset));

  function familyOf(lemma) {
    if (lemma.text.includes(' ')) return [];
    const stems = [lemma, ...(readingsOf.get(lemma.text) ?? []).map(({ term }) => term.lemma)];
    return stems.flatMap((stem) => [
      stem,
      ...stem.terms.flatMap(({ forms }) => forms.flat().map((form) => lemmas.get(form))),
    ]);
  }

  function negationsOf({ text }) {
    const negations = NEGATING_PREFIXES.map((prefix) =>
      text.startsWith(prefix) ? text.slice(prefix.length) : prefix + text,
    );
    const swapped = text.replace(/(?:ful|less)$/, (suffix) => (suffix === 'ful' ? 'less' : 'ful'));
    return [...negations, swapped, `${text}less`].map((word) => lemmas.get(word));
  }

  return function excludedFor(lemma) {
    const synsets = synsetsOf(lemma);
    // A word can be both (bad is the opposite of good, and slang for it): sharing a sense outweighs an indirect opposite.
    const sameSense = new Set(synsets.flatMap(lemmasIn));
    const opposites = [...synsets.flatMap(oppositeLemmasOf), ...negationsOf(lemma)];
    const antonyms = lemma.terms.flatMap((term) => antonymsOf(term).map((text) => lemmas.get(text)));
    const insults = [
      ...synsets.flatMap((synset) => [synset, ...linkedSynsets(synset, 'narrower')]),
      ...(synsetsMentioning.get(lemma) ?? []),
    ].filter((synset) => synset.isOffensive);
    return new Set([
      lemma,
      ...familyOf(lemma),
      ...antonyms,
      ...opposites.filter((opposite) => !sameSense.has(opposite)),
      ...insults.flatMap(lemmasIn),
    ]);
  };
}

/** Pronouns and the like have no synonyms, though WordNet knows "it" as a science and "at" as a coin. */
export function createFunctionWordTest(ownEntries) {
  return ({ lemma, senses, groups, weight }) => {
    const part = ENTRY_PARTS[ownEntries.get(lemma.text)?.[0].part];
    if (!part || weight >= LEAST_CONTENT_WEIGHT || groups.some(({ isCore }) => isCore)) return false;
    if (part === 'preposition' && !senses.length) return true;
    return lemma.text.length <= 3 ? !OPEN_PARTS.includes(part) : GRAMMAR_PARTS.includes(part);
  };
}

/** The words that WordNet opposes to this very word, commonest sense first. */
export const antonymsOf = (term) =>
  term.senses.flatMap(({ synset, spelling }) =>
    synset.links
      .filter(({ relation, from }) => relation === 'antonym' && synset.words[from] === spelling)
      .map(({ target, to }) => target.words[to]),
  );
