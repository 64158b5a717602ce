// Phones under their ARPAbet names. A phone's code is one byte: its index in PHONES × 4, plus its stress.
// The last five vowels are British only: those of palm, lot, near, square and cure. AA is American only.
export const VOWELS = 'AA AE AH AO AW AY EH ER EY IH IY OW OY UH UW AR OH IA EA UA'.split(' ');
export const CONSONANTS = 'B CH D DH F G HH JH K L M N NG P R S SH T TH V W Y Z ZH'.split(' ');
export const PHONES = [...VOWELS, ...CONSONANTS];

export const UNSTRESSED = 0;
export const PRIMARY = 1;
export const SECONDARY = 2;

/** Codes below this one are vowels. */
export const FIRST_CONSONANT = VOWELS.length * 4;

/** Each phone's code without stress, by name: `withoutStress(code) === PHONE.IY`. */
export const PHONE = Object.fromEntries(PHONES.map((name, index) => [name, index * 4]));

export const isVowel = (code) => code < FIRST_CONSONANT;
export const phoneIndexOf = (code) => code >> 2;
export const nameOf = (code) => PHONES[code >> 2];
export const stressOf = (code) => code & 3;
export const withoutStress = (code) => code & ~3;
export const withStress = (code, stress) => (code & ~3) | stress;
export const isPrimary = (code) => (code & 3) === PRIMARY;

/** The phones of a word as the lesser part of a longer one: its primary stress becomes secondary. */
export const demoted = (phones) => Array.from(phones, (code) => (isPrimary(code) ? withStress(code, SECONDARY) : code));

/** 'L AY1 T' → codes. */
export function parsePhones(arpabet) {
  return arpabet.split(' ').map((symbol) => {
    const stress = Number(symbol[2] ?? UNSTRESSED);
    const code = PHONE[symbol.slice(0, 2)] + stress;
    if (Number.isNaN(code)) throw new Error(`Not an ARPAbet phone: ${symbol}`);
    return code;
  });
}

export const toArpabet = (phones) =>
  Array.from(phones, (code) => nameOf(code) + (isVowel(code) ? stressOf(code) : '')).join(' ');

export function countSyllables(phones) {
  let count = 0;
  for (let at = 0; at < phones.length; at++) if (phones[at] < FIRST_CONSONANT) count++;
  return count;
}

/** A digit per syllable, 1 for the main beat: 'tonight' is '01' and 'midnight' is '10'. */
export function stressPatternOf(phones, start = 0, end = phones.length) {
  let pattern = '';
  for (let at = start; at < end; at++) {
    if (phones[at] < FIRST_CONSONANT) pattern += (phones[at] & 3) === PRIMARY ? '1' : '0';
  }
  return pattern;
}

const CONSONANT_IPA = 'b tʃ d ð f ɡ h dʒ k l m n ŋ p ɹ s ʃ t θ v w j z ʒ';
const IPA = {
  us: `ɑ æ ʌ ɔ aʊ aɪ ɛ ɝ eɪ ɪ i oʊ ɔɪ ʊ u ɑ ɑ ɪə ɛə ʊə ${CONSONANT_IPA}`.split(' '),
  gb: `ɑː æ ʌ ɔː aʊ aɪ ɛ ɜː eɪ ɪ iː əʊ ɔɪ ʊ uː ɑː ɒ ɪə ɛə ʊə ${CONSONANT_IPA}`.split(' '),
};
const UNSTRESSED_IPA = { [PHONE.AH]: 'ə', [PHONE.ER]: 'ɚ', [PHONE.IY]: 'i', [PHONE.UW]: 'u' };
const STRESS_MARKS = ['', 'ˈ', 'ˌ'];
// The longest run of consonants at the end of a cluster that can open an English syllable.
const ONSET =
  /(?:^| )(S [PTK] R|S [PK] [LY]|S K W|S [PTKMNLWF]|(?:[PBTDKGF]|TH|SH) R|[PBKGF] L|(?:[TDKG]|TH) W|(?:[PBKGFVM]|HH) Y|(?!NG)\w+)$/;

function onsetStart(phones, vowelAt) {
  let start = vowelAt;
  while (start > 0 && !isVowel(phones[start - 1])) start--;
  if (start === 0) return 0;
  const onset = ONSET.exec(toArpabet(phones.slice(start, vowelAt)));
  return vowelAt - (onset ? onset[1].split(' ').length : 0);
}

/** The IPA for each phone. As in dictionaries, a word of one syllable has no stress mark. */
export function ipaSymbolsOf(phones, accent = 'us') {
  const symbols = Array.from(phones, (code) => UNSTRESSED_IPA[code] ?? IPA[accent][phoneIndexOf(code)]);
  if (countSyllables(phones) > 1) {
    phones.forEach((code, at) => {
      if (stressOf(code) === UNSTRESSED) return;
      const start = onsetStart(phones, at);
      symbols[start] = STRESS_MARKS[stressOf(code)] + symbols[start];
    });
  }
  return symbols;
}

/** IPA without slashes. */
export const toIpa = (phones, accent) => ipaSymbolsOf(phones, accent).join('');
