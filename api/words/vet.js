// Judges the rows of online services by the engine's own standards.
import { isNameOrJunk, isSlur } from '../text/offensive.js';
import { isOffBeat } from './sound/kinds.js';
import { ceilingFor } from './sound/near-rhymes.js';

// The usability of a word that only a service knows: worse than any of ours, less so much for each e times its use.
const UNKNOWN_COSTS = { word: 1000, perUse: -320, ordinaryPhrase: 350 };
const RARE_FREQUENCY = 0.3;

function usabilityOf({ word, isCommon }, frequency = 0) {
  if (isCommon && word.includes(' ')) return UNKNOWN_COSTS.ordinaryPhrase;
  return Math.max(
    UNKNOWN_COSTS.ordinaryPhrase,
    UNKNOWN_COSTS.word + UNKNOWN_COSTS.perUse * Math.log1p(frequency / RARE_FREQUENCY),
  );
}

const vowelsOf = ({ ways }) => ways.flatMap(({ short }) => short.map(({ syllables }) => syllables[0].vowel));

const mayShareVowel = (query, other) =>
  other.ways.length === 0 || vowelsOf(other).some((vowel) => vowelsOf(query).includes(vowel));

export function createVetter({ words, spellings, listener, sounds, thesaurus, rowOf }, list) {
  const isKnown = (text) => words.offeredIdOf(text) >= 0;

  /** The engine's own list of one type, with each word's place in it. Made once for a search. */
  function ownList(search, type, sense) {
    const key = type === 'synonym' ? `${type} ${sense}` : type;
    search.ownLists ??= new Map();
    if (!search.ownLists.has(key)) {
      const matches = list(search, type, { sense });
      search.ownLists.set(key, { matches, places: new Map(matches.map(({ row }, at) => [row.word, at + 1])) });
    }
    return search.ownLists.get(key);
  }

  function findInOwnList(search, type, text, sense) {
    const { matches, places } = ownList(search, type, sense);
    const place = places.get(text);
    const { variant, kind, sense: ownSense, partOfSpeech } = matches[place - 1]?.row ?? {};
    return place && { type, place, variant, kind, sense: ownSense, partOfSpeech };
  }

  /** A rhyme that the engine does not list goes before those that cost more, and has no place if none does. */
  function placeRhyme(search, verdict, usability) {
    const cost = verdict.cost + usability;
    if (verdict.type === 'near' && cost > ceilingFor(search.query)) return undefined;
    const { matches } = ownList(search, verdict.type);
    const place = matches.filter((match) => !(match.cost > cost)).length + 1;
    return { ...verdict, place: place > matches.length ? undefined : place };
  }

  /** The thesaurus also puts the word into the query's inflection: "departs" for leaves. */
  function judgeSynonym(search, listed, options) {
    const verdict = thesaurus.judge(search.text, listed, { ...options, ...search.said });
    const word = verdict?.word ?? listed;
    const text = spellings.listedSpellingOf(typeof word === 'number' ? words.textOf(word) : word, search.variety);
    const own = findInOwnList(search, 'synonym', text, options.sense);
    return own || verdict !== null ? { ...(own ?? verdict), type: 'synonym', text } : undefined;
  }

  /** Whether a phrase that the phrase table lacks is worth a row: not "tall her", "due to" or "mr forage". */
  function isSayable(text, verdict) {
    const ids = text.split(' ').map(words.offeredIdOf);
    return !ids.includes(-1) && !sounds.isFiller(ids[ids.length - 1]) && !isOffBeat(verdict?.kind);
  }

  function judgeBySound(search, type, text, { frequency }) {
    const { query } = search;
    const ownTypes = type === 'soundAlike' ? ['homophone', type] : ['homophone', 'perfect', 'near'];
    const own = ownTypes.map((ownType) => findInOwnList(search, ownType, text)).find(Boolean);
    // A service's vote would lift a row past the seat that it was held to.
    if (own) return own.kind && sounds.mayWait(ownList(search, own.type).matches[own.place - 1]) ? undefined : own;

    const other = listener.listenTo(text);
    const verdict = sounds.judge(query, other);
    if (verdict?.type === 'homophone') return verdict;
    if (type === 'soundAlike') return isKnown(text) && !query.isGuess ? undefined : { type };

    if (other.isPhrase && !isSayable(text, verdict)) return undefined;
    const usability = usabilityOf(rowOf(text), frequency);
    const kind = other.isPhrase ? 'phrase' : verdict?.kind;
    if (verdict?.type === 'perfect')
      return isKnown(text) ? verdict : { ...placeRhyme(search, verdict, usability), kind };
    // A guess is trusted only as far as its stressed vowel: enough to tell that fribble is no perfect rhyme for double.
    if (query.isGuess || (other.isGuess && mayShareVowel(query, other)))
      return { type, kind: { perfect: 'exact', near: kind ?? 'close' }[type] };
    // The engine has weighed every word that it knows, and this one came after the end of the list.
    const near = verdict && !isKnown(text) && !isOffBeat(verdict.kind) && placeRhyme(search, verdict, usability);
    return near ? { ...near, kind } : undefined;
  }

  return function vet(search, listedType, listedText, options) {
    const text = spellings.listedSpellingOf(listedText, search.variety);
    const { ownForms } = search;
    if (ownForms.has(listedText) || ownForms.has(text) || isSlur(listedText) || isNameOrJunk(text, words)) return null;
    const verdict =
      listedType === 'synonym' ? judgeSynonym(search, text, options) : judgeBySound(search, listedType, text, options);
    if (!verdict) return null;
    const { type, place, variant, kind, sense, partOfSpeech, text: word = text } = verdict;
    if (ownForms.has(word)) return null;
    return { type, row: { ...rowOf(word, variant), kind, sense, partOfSpeech }, isKnown: isKnown(word), place };
  };
}
