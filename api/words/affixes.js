import { isVowel, nameOf, parsePhones, PHONE, withoutStress } from '../lexicon/phones.js';

const HISSING = ['S', 'Z', 'SH', 'ZH', 'CH', 'JH'];
const VOICELESS = ['P', 'T', 'K', 'F', 'TH', 'S', 'SH', 'CH'];

const lastOf = (phones, back = 1) => phones[phones.length - back];
const endsIn = (phones, names) => names.includes(nameOf(lastOf(phones)));
const adding = (arpabet) => (stem) => [...stem, ...parsePhones(arpabet)];
const hasSyllabicL = (stem) => lastOf(stem) === PHONE.L && lastOf(stem, 2) === PHONE.AH;
// buckle → buckling: the l that was a syllable opens the next one.
const withShortL = (stem) => (hasSyllabicL(stem) ? [...stem.slice(0, -2), PHONE.L] : stem);

const addS = (stem) => adding(endsIn(stem, HISSING) ? 'IH0 Z' : endsIn(stem, VOICELESS) ? 'S' : 'Z')(stem);
const addEd = (stem) => adding(endsIn(stem, ['T', 'D']) ? 'IH0 D' : endsIn(stem, VOICELESS) ? 'T' : 'D')(stem);
const addClitic = (arpabet) => (stem) => adding(isVowel(lastOf(stem)) ? arpabet : `AH0 ${arpabet}`)(stem);

// happy → happily, merciless: the y of a longer word weakens before a consonant.
const weakenY = (stem) => (lastOf(stem) === PHONE.IY ? [...stem.slice(0, -1), PHONE.AH] : stem);

function addLy(stem) {
  if (hasSyllabicL(stem) && withoutStress(lastOf(stem, 3)) === PHONE.K) return adding('L IY0')(stem.slice(0, -2));
  return adding(lastOf(stem) === PHONE.L ? 'IY0' : 'L IY0')(weakenY(stem));
}

/**
 * Endings that leave their stem's sounds and stress alone, longest first where one ends another.
 * `isInflection` ones attach to any known word, names too; the rest only to ordinary words of `minStem` letters.
 */
export const SUFFIXES = [
  { letters: "'s", add: addS, isInflection: true },
  { letters: "'d", add: addEd, isInflection: true },
  { letters: "'ll", add: addClitic('L'), isInflection: true },
  { letters: "'ve", add: addClitic('V'), isInflection: true },
  { letters: "'re", add: adding('ER0'), isInflection: true },
  { letters: "n't", add: addClitic('N T'), isInflection: true },
  { letters: "'st", add: adding('S T') },
  { letters: 'ness', add: adding('N AH0 S') },
  { letters: 'less', add: (stem) => adding('L AH0 S')(weakenY(stem)) },
  { letters: 's', after: /[^s']$/, add: addS, isInflection: true },
  { letters: 'es', after: /(?:[sxzoi]|[cs]h)$/, add: addS, isInflection: true },
  { letters: 'x', after: /(?:eau|ou)$/, add: addS },
  { letters: 'z', after: /[^sz]$/, add: addS },
  { letters: 'ed', add: addEd, isVerbal: true },
  { letters: 'ing', after: /[^aeiouylrw]l$/, add: (stem) => adding('IH0 NG')(withShortL(stem)), isVerbal: true },
  { letters: 'ing', add: adding('IH0 NG'), isVerbal: true },
  { letters: 'eth', add: adding('AH0 TH'), isVerbal: true },
  { letters: 'er', add: adding('ER0'), isVerbal: true },
  { letters: 'est', add: adding('AH0 S T') },
  { letters: 'ally', after: /ic$/, add: adding('L IY0') },
  { letters: 'ly', add: addLy },
  { letters: 'y', after: /[^aeiouylrw]l$/, add: (stem) => adding('IY0')(withShortL(stem)) },
  { letters: 'y', after: /[^aeiou]$/, add: adding('IY0'), maxSyllables: 1 },
  { letters: 'ie', add: adding('IY0'), maxSyllables: 1 },
  { letters: 'en', add: adding('AH0 N'), maxSyllables: 1, minStem: 4 },
  { letters: 'ful', add: (stem) => adding('F AH0 L')(weakenY(stem)) },
  { letters: 'ment', add: adding('M AH0 N T'), isVerbal: true, minStem: 4 },
  { letters: 'able', add: adding('AH0 B AH0 L'), isVerbal: true },
  { letters: 'ish', add: adding('IH0 SH') },
  { letters: 'ism', after: /[^cg]$/, add: adding('IH2 Z AH0 M'), minStem: 4 },
  { letters: 'ist', after: /[^cg]$/, add: adding('IH0 S T'), minStem: 4 },
  { letters: 'ize', after: /[^cg]$/, add: adding('AY2 Z'), minStem: 5 },
  { letters: 'ise', after: /[^cg]$/, add: adding('AY2 Z'), minStem: 5 },
  { letters: 'dom', add: adding('D AH0 M') },
  { letters: 'some', add: adding('S AH0 M') },
  { letters: 'ward', add: adding('W ER0 D') },
  { letters: 'man', add: adding('M AH0 N'), minStem: 4 },
  { letters: 'men', add: adding('M AH0 N'), minStem: 4 },
];

/** Beginnings that leave the main stress on the word they precede. */
export const PREFIXES = Object.entries({
  under: 'AH2 N D ER0',
  inter: 'IH2 N T ER0',
  super: 'S UW2 P ER0',
  hyper: 'HH AY2 P ER0',
  ultra: 'AH2 L T R AH0',
  multi: 'M AH2 L T IY0',
  micro: 'M AY2 K R OW0',
  over: 'OW2 V ER0',
  anti: 'AE2 N T IY0',
  semi: 'S EH2 M IY0',
  non: 'N AA2 N',
  dis: 'D IH0 S',
  mis: 'M IH0 S',
  out: 'AW2 T',
  pre: 'P R IY0',
  sub: 'S AH0 B',
  un: 'AH0 N',
  re: 'R IY0',
  be: 'B IH0',
});

/** Words that, at the end of a longer one, are nearly always something else: the 'ate' of 'rebate', not of 'eat'. */
export const FALSE_ENDINGS =
  /^(?:a(?:ble|ge|ges|l|lly|nt|nts|te|re|ce|rd)|i(?:on|ons|ce|des?|ll|re|ts)|[dkprstwz]ings?|[dflrtw]ed|[dlpt]ies|[dghlmr]at(?:e[ds]?|ing)|her|the|ten|ton|tons|sons?|per|tics?|tin|lets?|den|pens?|less|rest|nest|test|lines?|lent|tent|dent|rent|tries|try|ties?|ory|our|ours|one|ones|use|used|tory|city|lion|nation|ration|fully|list|rice|lice|tar|tan|ted|ins|ant|and|end|era|ere|ess|est|[pv]ets?|gent|chant|cure|mine|stable|racy|gists?|rapist|laud)$/;

/** The stems that a word may have had before a suffix changed its spelling, likeliest first. */
export function stemSpellingsOf(base, suffix) {
  if (suffix === 's' || suffix === 'z' || suffix === "'s") return [base];
  if (/[^aeiou]i$/.test(base)) return [`${base.slice(0, -1)}y`, `${base}e`, base];
  if (!/^(?:[aeiouy]|'d|'st)/.test(suffix)) return [base];
  if (suffix === 'es') return [base, base.replace(/([sz])\1$/, '$1')];
  if (suffix === 'ing' && /^[^aeiou]y$/.test(base)) return [`${base[0]}ie`];
  if (/([^aeiou])\1$/.test(base))
    return /[lsfz]$/.test(base) ? [base, base.slice(0, -1)] : [base.slice(0, -1), base, `${base}e`];
  // One short vowel before one consonant would have doubled it, so 'hoping' cannot come from 'hop'.
  if (/^[^aeiouy]*[aeiouy][^aeiouwxy]$/.test(base) && suffix[0] !== "'") return [`${base}e`];
  if (/(?:[aeiouy][^aeiou]|[cgsvzu]|[^l]l|th)$/.test(base) && !/ng$/.test(base)) return [`${base}e`, base];
  return [base, `${base}e`, base.replace(/ick$/, 'ic')];
}
