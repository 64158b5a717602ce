import { SENSES_PER_PART, withoutSeparators } from '../../../api/lexicon/entry-format.js';
import { isExplicit, isSlur } from '../../../api/text/offensive.js';
import { NOUN } from '../../../api/lexicon/parts-of-speech.js';
import { antonymsOf } from './exclusions.js';
import { weightOfSense } from './lemmas.js';
import { linkedSynsets } from './wordnet.js';

const COMMON_RANK = 15000;
const SYNONYMS_SHOWN = { common: 4, rare: 2 };
const RARE_RANK = 25000;
const RARE_SENSES = 2;
const SYNONYMS_TRIED = 15;
const ANTONYMS_SHOWN = 3;
const LONGEST_EXAMPLE = 60;
const FULL_DEFINITION = 60;
const LEAST_MAIN_SHARE = 0.32;
const LEAST_READING_SHARE = 0.03;
// A word that the project defines keeps a WordNet class only if that is really used: "will" the noun, not "are" the unit.
const LEAST_WEIGHT_BESIDE_OWN = 4;

/** WordNet quotes `like this' and has a few stray characters. */
const tidy = (text) =>
  withoutSeparators(text)
    .replace(/`([^`']*)'/g, '"$1"')
    .replaceAll('`', "'")
    .replaceAll('s.th.', 'something')
    .replace(/\s+/g, ' ')
    .replace(/(?:; ?)+$/, '');

/** Ends a long definition at a semicolon, after which WordNet only restates it or turns to history and habitat. */
function shortened(definition) {
  const end = [...definition.matchAll(/;(?![^(]*\))/g)].find(({ index }) => index >= FULL_DEFINITION);
  return definition.slice(0, end?.index);
}

/** A synset's examples may use any of its words, and only one that uses this word helps. */
function exampleFor({ synset, spelling, term }) {
  const spellings = [spelling, ...(term?.forms.flat() ?? [])].map((form) => ` ${form.replaceAll('-', ' ')} `);
  return synset.examples.map(tidy).find((example) => {
    const spaced = ` ${example.toLowerCase().replace(/[^a-z]+/g, ' ')} `;
    if (example.length > LONGEST_EXAMPLE || !spellings.some((form) => spaced.includes(form))) return false;
    // Those that name people and nations are dated, and often unkind.
    return !/ [A-Z][a-z]/.test(example) && !isSlur(example) && !isExplicit(example);
  });
}

function meaningOf(term, { words }, synonyms) {
  const { lemma, part } = term;
  const isCommon = lemma.rank < COMMON_RANK;
  // An insult is defined only where the word means nothing else.
  const polite = term.senses.filter(({ synset }) => !synset.isOffensive);
  const senses = (polite.length && !isSlur(lemma.text) ? polite : term.senses).slice(
    0,
    lemma.familyRank < RARE_RANK || lemma.text.includes(' ') ? SENSES_PER_PART : RARE_SENSES,
  );
  // The synonyms should fit the definitions shown, and the main ones: not "toilet" under "can".
  const main = senses.filter(({ weight }) => weight >= LEAST_MAIN_SHARE * senses[0].weight).map(({ synset }) => synset);
  const linked = isCommon
    ? main.flatMap((synset) => linkedSynsets(synset, 'similar', 'seeAlso', 'verbGroup', 'broader', 'narrower'))
    : [];
  const nearSynsets = new Set([...main, ...linked]);
  const antonyms = new Set(antonymsOf(term).map(words.listedSpellingOf));
  return {
    part,
    weight: term.weight,
    senses: senses.map((sense, at) => ({
      synset: sense.synset,
      example: isCommon || at === 0 ? exampleFor(sense) : undefined,
    })),
    synonyms: synonyms[term.index]
      .slice(0, SYNONYMS_TRIED)
      .filter((candidate) => candidate.term.senses.some(({ synset }) => nearSynsets.has(synset)))
      .slice(0, SYNONYMS_SHOWN[isCommon ? 'common' : 'rare'])
      .map((candidate) => candidate.term.lemma.text),
    antonyms: [...antonyms].filter((word) => !isSlur(word)).slice(0, ANTONYMS_SHOWN),
  };
}

/**
 * A capitalised sense counts where the word is offered as a name (Paris), has no other (Monday), or is often used so
 * (March). Abbreviations never do: "me" is not Maine.
 */
function addNameSenses(meanings, { word, isOffered, isProper }, { sensesOf }) {
  const capitalised = word[0].toUpperCase() + word.slice(1);
  const ownWeight = meanings.reduce((sum, { weight }) => sum + weight, 0);
  const isWanted = ({ synset, count }) =>
    synset.words.includes(capitalised) &&
    !synset.words.some((name) => name.startsWith('genus ')) &&
    (isProper || (isOffered && !meanings.length) || (isOffered && count > 2 && count > ownWeight / 8));
  const named = (sensesOf.get(word) ?? []).filter((sense) => sense.isName && isWanted(sense));
  // After the first, the uncounted ones are small towns and forgotten surnames.
  for (const sense of named.filter(({ count }, at) => at === 0 || count > 0)) {
    const { synset } = sense;
    let meaning = meanings.find(({ part, senses }) => senses && part === synset.part);
    if (!meaning) meanings.push((meaning = { part: synset.part, weight: 0, senses: [] }));
    const shown = { synset, example: exampleFor({ synset, spelling: word }) };
    if (weightOfSense(sense) > meaning.weight) meaning.senses.unshift(shown);
    else meaning.senses.splice(meaning.isNamed ? Infinity : SENSES_PER_PART - 1, 0, shown);
    Object.assign(meaning, { isNamed: true, weight: meaning.weight + weightOfSense(sense) });
    meaning.senses.length = Math.min(meaning.senses.length, SENSES_PER_PART);
  }
}

/** Stores a definition that several words share in the commonest one's entry, which the others point to. */
function shareSenses(entries, rankOf) {
  const homes = new Map();
  for (const [lemma, meanings] of [...entries].sort((a, b) => rankOf(a[0]) - rankOf(b[0]))) {
    for (const { senses = [] } of meanings) {
      senses.forEach((sense, position) => {
        if (!sense.synset) return;
        if (homes.has(sense.synset)) return Object.assign(sense, homes.get(sense.synset));
        homes.set(sense.synset, { lemma, position });
        sense.text = shortened(tidy(sense.synset.definition));
      });
    }
  }
}

/** Maps each word to its meanings, commonest first, in the shape of api/lexicon/entry-format.js. */
export function buildEntries(graph, synonyms) {
  const { words, wordNet, ownEntries, lemmas, readingsOf } = graph;
  const entries = new Map();
  const meaningsOf = (word) => entries.get(word) ?? entries.set(word, []).get(word);

  for (const { text, terms } of lemmas.values()) {
    for (const term of terms) if (term.senses.length) meaningsOf(text).push(meaningOf(term, graph, synonyms));
  }
  for (const [form, readings] of readingsOf) {
    for (const { term, weight, share } of readings) {
      if (share >= LEAST_READING_SHARE) meaningsOf(form).push({ part: term.part, lemma: term.lemma.text, weight });
    }
  }
  for (const entry of words.entries) {
    if ((entry.isOffered || entry.isProper) && !ownEntries.has(entry.word))
      addNameSenses(meaningsOf(entry.word), entry, wordNet);
  }
  for (const { word, isOffered } of words.entries) {
    const stem = word.slice(0, -1);
    const isPluralOfName = isOffered && word.endsWith('s') && !entries.get(word)?.length && words.isProper(stem);
    if (isPluralOfName) meaningsOf(word).push({ part: NOUN, lemma: stem });
  }
  for (const meanings of entries.values()) meanings.sort((a, b) => b.weight - a.weight);

  for (const [word, own] of ownEntries) {
    const isKept = ({ part, weight }) =>
      !own.some((meaning) => meaning.part === part) &&
      (part !== NOUN || word.length > 2) &&
      weight >= LEAST_WEIGHT_BESIDE_OWN;
    entries.set(word, [...own, ...meaningsOf(word).filter(isKept)]);
  }

  // Another spelling borrows every meaning of the listed one.
  for (const spelling of new Set([...words.entries.map(({ word }) => word), ...wordNet.sensesOf.keys()])) {
    const listed = words.listedSpellingOf(spelling);
    if (listed === spelling || !entries.get(listed)?.length || ownEntries.has(spelling)) continue;
    entries.set(
      spelling,
      entries.get(listed).map(({ part, lemma = listed }) => ({ part, lemma })),
    );
  }

  const isHeld = ({ part, lemma }) =>
    !lemma || entries.get(lemma)?.some((meaning) => meaning.senses && meaning.part === part);
  const whole = new Map(
    [...entries].map(([word, meanings]) => [word, meanings.filter(isHeld)]).filter(([, meanings]) => meanings.length),
  );
  shareSenses(whole, words.rankOf);
  return whole;
}
