// Which British vowel an American one stands for. America has merged many that Britain keeps apart, and the spelling
// nearly always tells which it was.
import { BATH, LONG_AR, LONG_OR, NOT_BATH, SHORT_A, SHORT_AR, SHORT_AU, SHORT_OR } from './word-sets.js';

// Each rule is given a vowel's place: `{ marked, before, spelling, next, isStressed, isBeforeVowel, hasR, isLinked }`. `marked` is the
// word with a + between `before` and `spelling`, and an R `isLinked` if a vowel follows it. A rule gives the names of
// the sounds to say, with a | between two accepted ways.

function backVowelBeforeR(vowel, { marked, spelling, isLinked }) {
  if (isLinked && SHORT_OR.test(marked) && !LONG_OR.test(marked)) return 'OH';
  if (vowel === 'AA' && isLinked && /^arr/.test(spelling) && !/^arr(?:y|i)/.test(spelling)) return 'AE';
  return vowel === 'AA' && !spelling.startsWith('o') ? 'AR' : 'AO';
}

// lot, thought and palm
function backVowel(vowel, place) {
  const { marked, before, spelling, next, hasR } = place;
  if (hasR) return backVowelBeforeR(vowel, place);
  if (/^(?:ough?t|oa)/.test(spelling)) return 'AO';
  if (/^(?:o|e(?!au)|eau)/.test(spelling) || SHORT_AU.test(marked) || /^acht/.test(spelling)) return 'OH';
  if (/^al[ts]/.test(spelling) && next === 'L' && !/^al(?:so|sa|t[aeo]r?|th)/.test(spelling))
    return vowel === 'AO' ? 'OH' : 'AE';
  if (/^aunt/.test(spelling) && before === '') return 'AR';
  if (/^(?:a[uw]|alk|all(?:$|[^aeiou]|e[drn]|est|ing)|ald|alnut|alrus|alw|almo|alr|also|alth|altog)/.test(spelling))
    return /(?:w|qu)$/.test(before) && /^all[eo](?![dr])/.test(spelling) ? 'OH' : 'AO';
  if (/(?:wh?|qu)$/.test(before) && !/^(?:a$|ah|alm|ami)/.test(spelling)) return /^ater/.test(spelling) ? 'AO' : 'OH';
  if (vowel === 'AO') return 'AO';
  const isClosed = /^a(?!l[mf]|h|th|nce|ft|ch$|tch|nt$)[^aeiouy]{2}/.test(spelling);
  return !BATH.test(marked) && (isClosed || SHORT_A.test(marked) || (!place.isStressed && next)) ? 'AE' : 'AR';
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
