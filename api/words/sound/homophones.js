// Words are homophones if a listener could not tell which was said, which is looser than having the same phones.
import {
  isPrimary,
  isVowel,
  PHONE,
  PRIMARY,
  SECONDARY,
  stressOf,
  UNSTRESSED,
  withoutStress,
  withStress,
} from '../../lexicon/phones.js';
import { soundOf } from './distance.js';
import { NO_LEAD, isStressedBeat, tailsOf } from './tails.js';

const { AA, AE, AH, AO, D, EH, ER, IH, IY, K, N, R, S, T, Z } = PHONE;

// Before the main stress these blur into one: accept and except, allusion and illusion.
const BLURRED_VOWELS = [AE, AH, EH, IH, IY];
const BLURRED_LEADS = BLURRED_VOWELS.map((vowel) => soundOf(withStress(vowel, PRIMARY))).concat(soundOf(AH));
// A stop that is lost between two sounds: facts and fax, lends and lens.
const LOST_STOPS = [
  [K, T, S],
  [N, D, Z],
];

// A lesser stress on ER is not heard: forward, foreword.
const isStressed = (code) => isVowel(code) && stressOf(code) !== UNSTRESSED && code !== ER + SECONDARY;

// America says T and D alike before a weak vowel: metal, medal.
const isFlapped = (phones, at) =>
  (phones[at] === T || phones[at] === D) &&
  (isVowel(phones[at - 1]) || phones[at - 1] === R) &&
  isVowel(phones[at + 1]) &&
  !isStressed(phones[at + 1]);

// Much of it says stock and stalk alike too.
const isMerged = (phones, at) => [AA, AO].includes(withoutStress(phones[at])) && phones[at + 1] !== R;

const isLost = (phones, at) =>
  LOST_STOPS.some(
    ([before, stop, after]) => phones[at] === stop && phones[at - 1] === before && phones[at + 1] === after,
  );

/** Equal for homophones. Of two stresses either may be the main one: insight, incite. */
function keyOf(phones, isAmerican) {
  const lastStress = phones.findLastIndex(isStressed);
  const main = phones.findIndex(isPrimary);
  let key = '';
  phones.forEach((code, at) => {
    const phone = withoutStress(code);
    if (isLost(phones, at)) return;
    const isLight = at < main || (at < lastStress && phone === IH);
    if (isLight && BLURRED_VOWELS.includes(phone)) key += String.fromCharCode(AH);
    else if (isAmerican && isFlapped(phones, at)) key += String.fromCharCode(D);
    else key += String.fromCharCode((isAmerican && isMerged(phones, at) ? AA : phone) + (at === lastStress ? 1 : 0));
  });
  return key;
}

/** The phones, and each other way that the index may hold a word which sounds like them. */
function lookAlikesOf(phones, isAmerican) {
  const alike = [phones];
  for (let at = Math.max(0, phones.findIndex(isPrimary)); at < phones.length; at++) {
    const replaced = (count, ...codes) => alike.push([...phones.slice(0, at), ...codes, ...phones.slice(at + count)]);
    const gap = LOST_STOPS.find(([before, , after]) => phones[at - 1] === before && phones[at] === after);
    if (gap) replaced(0, gap[1]);
    if (isLost(phones, at)) replaced(1);
    if (isAmerican && isFlapped(phones, at)) replaced(1, T + D - phones[at]);
    if (isAmerican && isMerged(phones, at)) replaced(1, AA + AO - withoutStress(phones[at]) + stressOf(phones[at]));
  }
  return alike;
}

/** The way of saying `other` that sounds the same as the query, if there is one. */
export function sameWayOf(query, other, accent) {
  const keys = query.ways.map(({ phones }) => keyOf(phones, accent !== 'gb'));
  return other.ways.find(({ phones }) => keys.includes(keyOf(phones, accent !== 'gb')));
}

const openingOf = (onset, lead) => onset * 256 + (BLURRED_LEADS.includes(lead) ? NO_LEAD + 1 : lead);

/** `findHomophones(query)` gives `{ id, variant }` for each word that sounds the same, the most usable first. */
export function createHomophoneFinder(index, words, { listenTo }) {
  const { tailListings, listingIds, listingOnsets, listingLeads, wordCosts } = index;

  /** The words that match a stressed tail from the vowel before it on. Every homophone is one. */
  function identicalRhymesOf({ ways }) {
    const ids = new Set();
    for (const { phones, long, short } of ways) {
      const otherTails = lookAlikesOf(phones, words.accent !== 'gb')
        .slice(1)
        .flatMap(tailsOf);
      for (const own of [...long, ...short, ...otherTails]) {
        const { beat, onset, lead } = own;
        const tail = isStressedBeat(beat) ? index.findTail(own) : -1;
        if (tail < 0) continue;
        const opening = openingOf(onset, lead);
        for (let listing = tailListings[2 * tail], end = tailListings[2 * tail + 1]; listing < end; listing++) {
          if (listingOnsets[listing] === onset && openingOf(onset, listingLeads[listing]) === opening)
            ids.add(listingIds[listing]);
        }
      }
    }
    return [...ids];
  }

  return function findHomophones(query) {
    // Hearing a word in full is slow, and most are told apart by their length or their first sound.
    const couldMatch = (phones) =>
      query.ways.some(
        ({ phones: own }) =>
          Math.abs(own.length - phones.length) <= 1 &&
          (own[0] === phones[0] || (isVowel(own[0]) && isVowel(phones[0]))),
      );
    const wayOf = (id) =>
      id === query.beatId && !query.isPhrase
        ? query.ways[0]
        : sameWayOf(query, listenTo(words.textOf(id)), words.accent);
    return identicalRhymesOf(query)
      .filter((id) => words.pronunciationsOf(id).some(couldMatch))
      .map((id) => ({ id, variant: wayOf(id)?.variant }))
      .filter(({ variant }) => variant !== undefined)
      .sort((a, b) => wordCosts[a.id] - wordCosts[b.id] || a.id - b.id);
  };
}
