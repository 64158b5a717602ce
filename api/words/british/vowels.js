// Which British vowel an American one stands for. America has merged many that Britain keeps apart, and the spelling
// nearly always tells which it was.
import { BATH, LONG_AR, LONG_OR, NOT_BATH, SHORT_A, SHORT_AR, SHORT_AU, SHORT_OR } from './word-sets.js';

// Each rule is given a vowel's place, from derive.js. There `marked` is the word with a + between what comes `before`
// the vowel and its `spelling`, and an R `isLinked` if a vowel follows it. A rule gives the names of the sounds to say,
// with a | between two accepted ways.

const SPELT_AS_LOT = /^(?:o(?!ugh?t|a)|e|acht)/;
const SPELT_AS_SALT = /^al(?!so|sa|t[aeoh])[ts]/;
const SPELT_AS_THOUGHT = /^(?:o|a[uw]|al(?:[dkrw]|l(?:$|[^aeiou]|e[drn]|est|ing)|nut|mo|so|th|tog))/;
// A borrowed word's a is short before two consonants: pasta, latte.
const CLOSED_A = /^a(?!l[mf]|h|th|nce|ft|ch$|tch|nt$)[^aeiouy]{2}/;

function backVowelBeforeR(vowel, { marked, spelling, isLinked }) {
  if (isLinked && SHORT_OR.test(marked) && !LONG_OR.test(marked)) return 'OH';
  if (vowel === 'AA' && isLinked && /^arr/.test(spelling) && !/^arr(?:y|i)/.test(spelling)) return 'AE';
  return vowel === 'AA' && !spelling.startsWith('o') ? 'AR' : 'AO';
}

// lot, thought and palm
function backVowel(vowel, place) {
  const { marked, before, spelling, next, isStressed, hasR } = place;
  if (hasR) return backVowelBeforeR(vowel, place);
  if (SPELT_AS_LOT.test(spelling) || SHORT_AU.test(marked)) return 'OH';
  if (SPELT_AS_SALT.test(spelling) && next === 'L') return vowel === 'AO' ? 'OH' : 'AE';
  if (marked.startsWith('+aunt')) return 'AR';
  if (SPELT_AS_THOUGHT.test(spelling)) return 'AO';
  const isRoundedByW = /(?:wh?|qu)$/.test(before) && !/^(?:a$|ah|alm|ami)/.test(spelling);
  if (isRoundedByW) return spelling.startsWith('ater') ? 'AO' : 'OH';
  if (vowel === 'AO') return 'AO';
  const isShort = CLOSED_A.test(spelling) || SHORT_A.test(marked) || (!isStressed && next);
  return isShort && !BATH.test(marked) ? 'AE' : 'AR';
}

// marry, merry and Mary
function frontVowelBeforeR({ marked, spelling, isLinked }) {
  if (!isLinked || /^(?:ai|ay|ea|ei|ae|ere(?:a[bfst]|i[ns]|o[fn]|u|v))/.test(spelling)) return 'EA';
  if (!spelling.startsWith('a')) return 'EH';
  if (BATH.test(marked)) return 'AR';
  return !spelling.startsWith('arr') && LONG_AR.test(marked) && !SHORT_AR.test(marked) ? 'EA' : 'AE';
}

// mirror and nearer
const closeVowelBeforeR = (vowel, { spelling, isStressed, isLinked }) =>
  isLinked && !isStressed ? vowel : isLinked && /^(?:i|y)r/.test(spelling) ? 'IH' : 'IA';

// The vowel of cure is giving way to that of core, and has nearly gone from poor and sure.
function roundVowelBeforeR({ before, spelling, isStressed, isLinked }) {
  if (isLinked && (!isStressed || /^(?:ourie|uru)/.test(spelling))) return 'UH';
  if (/^oor|^our/.test(spelling) || (/s$/.test(before) && /^ur/.test(spelling))) return 'AO|UA';
  return isLinked ? 'UA' : 'UA|AO';
}

// hurry, squirrel and furry
function nurseVowel({ marked, spelling, isStressed, isBeforeVowel }) {
  if (!isStressed) return isBeforeVowel ? 'AH R' : 'AH';
  if (!isBeforeVowel) return 'ER';
  if (/^(?:irr(?:el|up)|yr)/.test(spelling)) return 'IH R';
  if (/^err(?:ent|or)/.test(spelling)) return 'EH R';
  if (/^ur[aeiouy]/.test(spelling)) return 'UA R';
  return /\+[ei]|\+urring|(?:^f|bl|^b|^p)\+urr[yi]/.test(marked) ? 'ER R' : 'AH R';
}

// boxes and boxers
function weakVowel(vowel, { before, spelling, next }) {
  if (/^iles?$/.test(spelling) && next === 'L') return 'AY2';
  if (!next || ['L', 'M', 'N', 'R'].includes(next)) return vowel;
  if (/^(?:ess(?:es|ly|ness)?|eth)$/.test(spelling) || (/[iu]$/.test(before) && /^et/.test(spelling))) return 'AH';
  return /^(?:[iy](?![aou])|ui|e(?![aou])|age|aging)/.test(spelling) ? 'IH' : /^[aou]/.test(spelling) ? 'AH' : vowel;
}

/** The British sounds for one American vowel, by name. */
export function britishVowelFor(vowel, place) {
  const { marked, before, spelling, isStressed, hasR } = place;
  switch (vowel) {
    case 'AA':
    case 'AO':
      return backVowel(vowel, place);
    case 'AE':
      if (hasR) return frontVowelBeforeR(place);
      return BATH.test(marked) && !NOT_BATH.test(marked) ? 'AR' : 'AE';
    case 'EH':
      return hasR ? frontVowelBeforeR(place) : vowel;
    case 'EY':
      return hasR && !(place.isLinked && /^(?:ay|e)/.test(spelling)) ? frontVowelBeforeR(place) : vowel;
    case 'IH':
    case 'IY':
      if (hasR) return closeVowelBeforeR(vowel, place);
      return vowel === 'IH' && !isStressed ? weakVowel(vowel, place) : vowel;
    case 'UH':
    case 'UW':
      return hasR ? roundVowelBeforeR(place) : vowel;
    case 'OW':
      return hasR && isStressed ? 'AO' : vowel;
    case 'ER':
      return nurseVowel(place);
    case 'AH':
      if (!isStressed) return weakVowel(vowel, place);
      return (/wh?$/.test(before) && spelling.startsWith('a')) || /b\+od(?:y|ies)/.test(marked) ? 'OH' : 'AH';
    default:
      return vowel;
  }
}
