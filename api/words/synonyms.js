import { PARTS_OF_SPEECH, INFLECTIONS, NOUN, VERB } from '../lexicon/parts-of-speech.js';
import { GRADE, GRADE_COUNT, NO_LABEL } from '../lexicon/term-senses.js';
import { FIRST_SCREEN } from './result-types.js';
import { meaningsSaidAs } from './heteronyms.js';
import { plainWordOf } from './poetic-forms.js';
import { PASTS_BY_SENSE, formTakesSense, pastsInSense } from './sense-forms.js';

const MOST_CHIPS = 8;
const LEAST_CHIP_ROWS = 2;
// So many of a sense's best synonyms may answer a plural without having one (leaves: foliage).
const MASS_NOUNS_TRIED = 2;
const PAST = INFLECTIONS[VERB].indexOf('past');

const senseIndexOf = (code) => Math.floor(code / GRADE_COUNT);

/** Deals from several ranked lists, each as often as its share. */
function interleave(lists) {
  if (lists.length === 1) return lists[0].items;
  const merged = [];
  const taken = lists.map(() => 0);
  for (;;) {
    let next = -1;
    let soonest = Infinity;
    for (let at = 0; at < lists.length; at++) {
      const due = (taken[at] + 1) / lists[at].share;
      if (due < soonest && taken[at] < lists[at].items.length) {
        soonest = due;
        next = at;
      }
    }
    if (next < 0) return merged;
    merged.push(lists[next].items[taken[next]++]);
  }
}

/** A query's synonyms and senses, in its own inflection. `readingsOf` gives its dictionary forms. */
export function createSynonyms(terms, words, spellings, readingsOf) {
  const pastsBySense = new Set(PASTS_BY_SENSE.map(words.offeredIdOf).filter((id) => id >= 0));

  /** A text as a row holds it: by its id, if it has one. */
  function keyOf(text) {
    const id = words.offeredIdOf(text);
    return id < 0 ? text : id;
  }

  /** The id of the sense in which a word lists `other` as a synonym. */
  function senseListing(first, other) {
    const at = terms.synonymsOf(first).findIndex((term) => terms.firstTermBeside(term) === other);
    return terms.sensesOf(first)[senseIndexOf(terms.synonymCodesOf(first)[at])]?.id;
  }

  /** A term's word id or text in the inflection of a reading of the query, or -1. */
  function inflectedAs(term, { first, part, slot }) {
    if (slot === undefined) return terms.wordOf(term);
    if (terms.parts[term] !== part) return -1;
    const word = terms.inflectedWordOf(term, slot);
    if (!pastsBySense.has(word)) return word;
    const pasts = pastsInSense(terms.textOf(term), senseListing(terms.firstTermBeside(term), first));
    return words.offeredIdOf(pasts[slot - PAST]);
  }

  /** The senses of one reading of the query, each with its sure `rows`, `spareRows` and `label`, and all those rows in order. */
  function listOf(query, reading) {
    const { first, part, slot } = reading;
    const lemma = terms.textOf(first);
    const meanings = terms.sensesOf(first).map(({ id, part, labelAt }) => ({
      lemma,
      part,
      sense: id,
      labelAt,
      label: undefined,
      isWanted: slot === undefined || (part === reading.part && formTakesSense(query, lemma, id)),
      rows: [],
      spareRows: [],
    }));
    const synonyms = terms.synonymsOf(first);
    const codes = terms.synonymCodesOf(first);
    const lastSureGrade = slot === undefined ? GRADE.sure : GRADE.sureIfInflected;
    const [rows, spareRows] = [[], []];
    for (let at = 0; at < synonyms.length; at++) {
      const meaning = meanings[senseIndexOf(codes[at])];
      if (!meaning.isWanted) continue;
      let word = inflectedAs(synonyms[at], reading);
      if (word === -1 && part === NOUN && meaning.rows.length < MASS_NOUNS_TRIED) word = terms.wordOf(synonyms[at]);
      if (word === -1) continue;
      const row = { word, sense: meaning.sense, partOfSpeech: PARTS_OF_SPEECH[meaning.part] };
      if (at === meaning.labelAt) meaning.label = word;
      const isSure = codes[at] % GRADE_COUNT <= lastSureGrade;
      (isSure ? meaning.rows : meaning.spareRows).push(row);
      (isSure ? rows : spareRows).push(row);
    }
    return { share: reading.share, rows, spareRows, meanings: meanings.filter((meaning) => meaning.rows.length > 0) };
  }

  // One search asks for the rows, the chips, and a verdict on each online word.
  let current;
  function lookUp(query) {
    if (current?.query !== query) {
      const plain = plainWordOf(query, words);
      const readings = readingsOf(plain ?? query);
      const lists = readings.map((reading) => listOf(plain ?? query, reading));
      const rows = interleave(lists.map(({ share, rows }) => ({ share, items: rows })));
      const lemmas = plain ? [] : readings.map(({ first }) => terms.wordOf(first));
      current = {
        query,
        ownForms: [query, words.offeredIdOf(query), ...lemmas],
        rows: plain ? [{ ...rows[0], word: keyOf(plain) }, ...rows] : rows,
        spareRows: interleave(lists.map(({ share, spareRows }) => ({ share, items: spareRows }))),
        meanings: interleave(lists.map(({ share, meanings }) => ({ share, items: meanings }))),
      };
    }
    return current;
  }

  function meaningsOf(query, phones) {
    const { meanings } = lookUp(query);
    const id = phones ? spellings.standardIdOf(query) : -1;
    return id < 0 ? meanings : meaningsSaidAs(meanings, words.textOf(id), phones, words.pronunciationsOf(id));
  }

  /** The meanings that are left by a chosen pronunciation and sense. A sense that is not among them is ignored. */
  function chosenMeaningsOf(query, { sense, phones }) {
    const meanings = meaningsOf(query, phones);
    const chosen = sense ? meanings.filter((meaning) => meaning.sense === sense) : [];
    return chosen.length > 0 ? chosen : meanings;
  }

  function synonymsOf(query, choices = {}) {
    const { rows, spareRows, meanings, ownForms } = lookUp(query);
    const chosen = chosenMeaningsOf(query, choices);
    const wanted =
      chosen.length < meanings.length && new Set(chosen.flatMap((meaning) => [...meaning.rows, ...meaning.spareRows]));
    const seen = new Set(ownForms);
    const isShown = (row) => (!wanted || wanted.has(row)) && !seen.has(row.word) && seen.add(row.word);
    const sure = rows.filter(isShown);
    return sure.length < FIRST_SCREEN ? sure : sure.concat(spareRows.filter(isShown));
  }

  function sensesOf(query, { phones } = {}) {
    const seen = new Set(lookUp(query).ownForms);
    const chips = [];
    for (const { sense, part, rows, label, labelAt } of meaningsOf(query, phones)) {
      if (labelAt === NO_LABEL || rows.length < LEAST_CHIP_ROWS || chips.some(({ id }) => id === sense)) continue;
      const isFree = (word) => !seen.has(word) && !(typeof word === 'number' && words.isExplicit(word));
      const word = label !== undefined && isFree(label) ? label : rows.find((row) => isFree(row.word))?.word;
      if (word === undefined) continue;
      seen.add(word);
      if (chips.push({ id: sense, word, part }) === MOST_CHIPS) break;
    }
    if (chips.length < 2) return [];
    const variety = spellings.varietyOf(query);
    return chips.map(({ id, word, part }) => {
      const text = typeof word === 'number' ? words.textOf(word) : word;
      return { id, label: spellings.listedSpellingOf(text, variety), partOfSpeech: PARTS_OF_SPEECH[part] };
    });
  }

  return { synonymsOf, sensesOf, meaningsOf, chosenMeaningsOf, inflectedAs, keyOf };
}
