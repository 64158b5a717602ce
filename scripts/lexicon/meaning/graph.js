import { PARTS_OF_SPEECH } from '../../../api/lexicon/parts-of-speech.js';
import { buildLemmas, buildReadings, inflectLemma } from './lemmas.js';
import { readMobyEntries } from './moby.js';
import { readOwnEntries } from './own-entries.js';
import { markSense } from './sense-marks.js';
import { weighSenses } from './sense-weights.js';
import { joinGroups } from './synonym-groups.js';
import { describeWords } from './word-facts.js';
import { readWordNet } from './wordnet.js';

const MOBY_ONLY_WEIGHT = 0.1;
// Words that say how a definition is built, not what it means.
const GLOSS_FILLERS = new Set(
  `a about act also an and any are as at be become being by cause certain characterize characterized consist do especially
  for from get give has have having he in into is it its kind like make manner mark marked more much of often on one or
  other out part particular person quality relate relating show showing so some somebody someone something state such take
  than that the thing to typically up use used usually very way who with`.split(/\s+/),
);
const NEGATED_CLAUSE =
  /\b(?:not|no|non|never|without|lacking|lack|absence|devoid|free (?:of|from)|opposed|rather than|fail|stop|cease)\b[^;]*/g;

export function append(lists, key, value) {
  if (lists.has(key)) lists.get(key).push(value);
  else lists.set(key, [value]);
}

/** Gives each lemma `listed` (its own Moby entry), `listers` (the entries that list it) and `neighbours` (both), as indexes. */
function linkByMoby(lemmas, moby, words) {
  const indexes = new Map([...lemmas].map(([text, { index }]) => [text, index]));
  function indexOf(text) {
    let index = indexes.get(text);
    if (index === undefined && !text.includes(' ')) {
      index = lemmas.get(words.listedSpellingOf(text))?.index ?? -1;
      indexes.set(text, index);
    }
    return index ?? -1;
  }
  const listed = Array.from(lemmas, () => []);
  const listers = Array.from(lemmas, () => []);
  for (const [headword, related] of moby) {
    const index = indexOf(headword);
    if (index < 0) continue;
    for (const text of related.split(',')) {
      const other = indexOf(text);
      if (other < 0 || other === index) continue;
      listed[index].push(other);
      listers[other].push(index);
    }
  }
  const distinct = (list) =>
    Int32Array.from(list)
      .sort()
      .filter((item, at, all) => item !== all[at - 1]);
  for (const lemma of lemmas.values()) {
    lemma.listed = distinct(listed[lemma.index]);
    lemma.listers = distinct(listers[lemma.index]);
    lemma.neighbours = distinct(listed[lemma.index].concat(listers[lemma.index]));
  }
}

/** Moby names no word classes, so a word that WordNet lacks takes the class of most of its neighbours. */
function likeliestPart(related, lemmas) {
  const votes = PARTS_OF_SPEECH.map(() => 0);
  for (const text of related) {
    const lemma = lemmas.get(text);
    for (const term of lemma?.terms ?? []) votes[term.part] += term.weight / lemma.weight;
  }
  return votes.indexOf(Math.max(...votes));
}

/** The lemmas that a definition uses to say what the sense is, leaving out what it says the sense is not. */
function glossLemmasOf({ definition }, lemmas, readingsOf) {
  const text = definition.replace(/\([^)]*\)/g, ' ').replace(NEGATED_CLAUSE, ' ');
  const found = new Set();
  for (const word of text.match(/[a-z]{3,}/g) ?? []) {
    const reading = readingsOf.get(word)?.[0];
    const lemma = reading?.share > 0.5 ? reading.term.lemma : lemmas.get(word);
    if (lemma?.terms[0].senses.length && !GLOSS_FILLERS.has(word) && !GLOSS_FILLERS.has(lemma.text)) found.add(lemma);
  }
  return [...found];
}

/** WordNet, Moby and the synonym groups joined over the vocabulary. Lemmas and terms are numbered by `index`; `familyRank` is that of a lemma's commonest form. */
export function buildGraph(vocabulary) {
  const words = describeWords(vocabulary);
  const wordNet = readWordNet();
  const moby = readMobyEntries();
  const headwords = new Set([...moby.keys()].filter((text) => /^[a-z' -]+$/.test(text)));
  const { lemmas, mobyOnly, termFor } = buildLemmas(words, wordNet, headwords);
  for (const synset of wordNet.synsets) markSense(synset);
  joinGroups(words, termFor);
  weighSenses(lemmas, moby);
  for (const text of mobyOnly) {
    if (lemmas.has(text) || words.listedSpellingOf(text) !== text || words.isProper(text)) continue;
    const term = termFor(text, likeliestPart(moby.get(text).split(','), lemmas));
    term.weight = term.lemma.weight = MOBY_ONLY_WEIGHT;
  }

  for (const lemma of lemmas.values()) inflectLemma(lemma, words.isKnown);
  const readingsOf = buildReadings(lemmas);
  const terms = [];
  const sensesIn = new Map();
  [...lemmas.values()].forEach((lemma, index) => {
    lemma.index = index;
    const forms = lemma.text.includes(' ') ? [] : lemma.terms.flatMap((term) => term.forms.flat());
    lemma.familyRank = Math.min(lemma.rank, ...forms.map(words.rankOf));
    // "Laughing" is a common word, but seldom as the adjective.
    const ownShare = (readingsOf.get(lemma.text) ?? []).reduce((left, reading) => left - reading.share, 1);
    for (const term of lemma.terms) {
      Object.assign(term, { index: terms.length, share: term.weight / lemma.weight, ownShare });
      terms.push(term);
      for (const sense of term.senses) {
        sense.share = sense.weight / term.weight;
        append(sensesIn, sense.synset, sense);
      }
    }
  });

  linkByMoby(lemmas, moby, words);

  const synsetsMentioning = new Map();
  for (const synset of sensesIn.keys()) {
    synset.glossLemmas = glossLemmasOf(synset, lemmas, readingsOf);
    for (const lemma of synset.glossLemmas) append(synsetsMentioning, lemma, synset);
  }
  return {
    words,
    wordNet,
    ownEntries: readOwnEntries(),
    lemmas,
    terms,
    readingsOf,
    sensesIn,
    synsetsMentioning,
  };
}
