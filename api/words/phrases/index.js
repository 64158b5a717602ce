// Multi-word rhymes: the listed phrases whose vowels follow the query's from one of its beats to the end.
import { FIRST_SCREEN, GROUP_LIMIT, SHOWN_DEPTH } from '../result-types.js';
import { openRhymeIndex } from '../sound/rhyme-index.js';
import { createShortlist } from '../sound/shortlist.js';
import { createComparer } from './compare.js';
import { SHARES } from './costs.js';
import { openPhraseTable } from './phrase-table.js';
import { spansOfQuery } from './query-spans.js';
import { keyAfter, keyOf } from './spans.js';
import { createVarier } from './variety.js';

// Many are lost as repeats or pushed down for variety, so more are kept at first.
const withSpare = (count) => 1.3 * count + 20;

function sharesFor({ isPhrase, beatWord, lastWord }) {
  if (!isPhrase) return SHARES.word;
  return beatWord === lastWord ? SHARES.endsOnBeat : SHARES.leans;
}

const withoutBreaks = (text) => text.replace(/[ -]/g, '');

export function createPhraseSearch(sections, words) {
  const table = openPhraseTable(sections, words);
  const comparerFor = createComparer(sections);
  const vary = createVarier(table, words, openRhymeIndex(sections));

  /** A shortlist of the phrases that `accepts` passes, if that is given. */
  function shortlistFor({ gap, laterGap = gap, ceiling }, { isWide, limit, accepts }) {
    const mixedCount = FIRST_SCREEN / gap + (SHOWN_DEPTH - FIRST_SCREEN) / laterGap;
    const list = createShortlist(withSpare(isWide ? Math.max(limit, GROUP_LIMIT) : mixedCount), ceiling);
    const { add } = list;
    if (accepts) list.add = (match) => accepts(table.rowOf(table.wordsOf(match.phrase))) && add(match);
    return list;
  }

  function scan(spans, shares, options) {
    const found = { perfect: shortlistFor(shares.perfect, options), near: shortlistFor(shares.near, options) };
    for (const span of spans) {
      const key = keyOf(span.syllables);
      const first = table.shelfFrom(key);
      const end = table.shelfFrom(span.isOpen ? keyAfter(span.syllables) : key + 1);
      const compare = first < end && comparerFor(span);
      for (let shelf = first; shelf < end; shelf++) compare(shelf, found);
    }
    return found;
  }

  /** Gives each match its row and its place. One that spells the query's own end is left out: "high way". */
  function placed(matches, query, { firstPlace, gap, laterGap = gap, freeCost, pointsPerPlace }, isWide) {
    const ownLetters = withoutBreaks(query.sound.text);
    const listed = [];
    let place = firstPlace - gap;
    for (const { ids, cost } of matches) {
      const next = Math.max(place + (place + gap < FIRST_SCREEN ? gap : laterGap), (cost - freeCost) / pointsPerPlace);
      if (next > SHOWN_DEPTH && !isWide) break;
      const row = table.rowOf(ids);
      if (ownLetters.endsWith(withoutBreaks(row.word))) continue;
      place = next;
      listed.push({ text: row.word, row, place: Math.floor(place) });
    }
    return listed;
  }

  function search(query, options) {
    const spans = spansOfQuery(query, words.accent, options);
    if (spans.length === 0) return { perfect: [], near: [] };
    const shares = sharesFor(query);
    const found = scan(spans, shares, options);
    // A phrase that is perfect in any way of saying it is not also near.
    const seen = new Set();
    const listOf = (type) => placed(vary(found[type].matches(), query, seen), query, shares[type], options.isWide);
    return { perfect: listOf('perfect'), near: listOf('near') };
  }

  // One scan finds both types, which are asked for in turn.
  let last;

  /**
   * The query's 'perfect' or 'near' phrases, each `{ text, row, place }`, where `place` is the row that it deserves in a
   * list with single words. `isAlone` asks for a full list of about `limit`, `match` for that many vowels to match, and
   * `accepts(row)` for a strict filter to choose among them.
   */
  function find(query, type, { match, limit, accepts, isAlone }) {
    const asked = [query, match, limit, accepts, isAlone];
    if (!last?.asked.every((value, at) => value === asked[at]))
      last = { asked, lists: search(query, { match, limit, accepts, isWide: Boolean(isAlone || match) }) };
    return last.lists[type];
  }

  return { find };
}
