// Which senses of a word go with which of its pronunciations. The tables are model-written.
import { VERB } from '../lexicon/parts-of-speech.js';
import { PHONE, isPrimary, isVowel, withoutStress } from '../lexicon/phones.js';

const BY_VOICING = { voiced: 'v', voiceless: 'n a r' };

/**
 * For each sound, the meanings that have it: sense ids, else dictionary forms, else class letters. A sound is a
 * stressed vowel or a key of SOUND_TESTS. An inflection follows its dictionary form unless it has a line of its own.
 */
const SOUNDS = new Map(
  Object.entries({
    abuse: BY_VOICING,
    bass: { EY: 'n a', AE: 'n07793921 n07793488 n02568204' },
    bow: { OW: 'n v01733174', AW: 'v n02883250 n07289130 n07244001' },
    buffet: { late: 'n', early: 'v' },
    close: { voiced: 'v n', voiceless: 'a r' },
    content: { early: 'n', late: 'v a n14436286' },
    desert: { early: 'n', late: 'v n04814439' },
    diffuse: BY_VOICING,
    does: { AH: 'do', OW: 'doe' },
    dove: { AH: 'dove', OW: 'dive' },
    excuse: BY_VOICING,
    house: BY_VOICING,
    invalid: { early: 'n v', late: 'a' },
    lead: { IH: 'n v', EH: 'n14667645 n03656591 n03656410 n14820745' },
    live: { IH: 'v', AY: 'a r' },
    lives: { IH: 'live', AY: 'life' },
    minute: { early: 'n', late: 'a' },
    misuse: BY_VOICING,
    moped: { lastVowelWeak: 'mope', lastVowelFull: 'moped' },
    mouth: BY_VOICING,
    primer: { AY: 'n', IH: 'n06426591' },
    putting: { UH: 'put', AH: 'putt putting' },
    read: { IH: 'n' },
    row: { OW: 'n v', AW: 'n07198809 v00775477' },
    sewer: { UW: 'n', OW: 'n10603770' },
    sow: { OW: 'v', AW: 'n' },
    tear: { EH: 'n v', IH: 'n05412667 v00066748' },
    tears: { EH: 'n v', IH: 'tears n05412667 v00066748' },
    use: BY_VOICING,
    wind: { IH: 'n v02129688', AY: 'v n00346467' },
    wound: { UW: 'wound', AW: 'wind' },
  }),
);

// Speakers stress these either way, whatever their class.
const EITHER_STRESS = new Set(
  `address adult ally automobile cement chauffeur combat concrete contact debut detail dictate discount escort fillet
  finance impact perfume recall recess research romance segment submarine survey transfer update upset`.split(/\s+/),
);

const VOICED_ENDINGS = [PHONE.Z, PHONE.DH];
const afterBeat = (phones) => phones.slice(phones.findIndex(isPrimary) + 1);
const hasFullVowel = (phones) => afterBeat(phones).some((code) => [PHONE.EY, PHONE.EH].includes(withoutStress(code)));

const SOUND_TESTS = {
  early: (phones) => isPrimary(phones.find(isVowel)),
  late: (phones) => !isPrimary(phones.find(isVowel)),
  voiced: (phones) => VOICED_ENDINGS.includes(afterBeat(phones)[0]),
  voiceless: (phones) => !VOICED_ENDINGS.includes(afterBeat(phones)[0]),
  lastVowelFull: hasFullVowel,
  lastVowelWeak: (phones) => !hasFullVowel(phones),
};

function isSaidWith(sound, phones) {
  if (sound in SOUND_TESTS) return SOUND_TESTS[sound](phones);
  const vowel = withoutStress(phones.find(isPrimary));
  // Accents differ on the vowel of "tear", and no word here is told apart by these two.
  return (vowel === PHONE.IY ? PHONE.IH : vowel) === PHONE[sound];
}

/**
 * A key for how `word` is said in one meaning, `{ lemma, part, sense }`: its dictionary form, class and sense id.
 * Equal keys are said alike. Outside the table, a verb is stressed late (record) or ends in a full -ate (estimate).
 */
export function soundOfMeaning(word, { lemma, part, sense }) {
  const sounds = SOUNDS.get(word) ?? SOUNDS.get(lemma);
  if (sounds) {
    const soundWith = (mark) => Object.keys(sounds).find((sound) => sounds[sound].split(' ').includes(mark));
    return soundWith(sense) ?? soundWith(lemma) ?? soundWith('nvar'[part]);
  }
  if (EITHER_STRESS.has(lemma)) return undefined;
  if (lemma.endsWith('ate')) return part === VERB ? 'lastVowelFull' : 'lastVowelWeak';
  return part === VERB ? 'late' : 'early';
}

/**
 * The meanings of `word` that go with `phones`, one of its `pronunciations`.
 * Outside the table, a sound that no meaning has tells nothing.
 */
export function meaningsSaidAs(meanings, word, phones, pronunciations) {
  const kept = meanings.filter((meaning) => {
    const sound = soundOfMeaning(word, meaning);
    return !sound || isSaidWith(sound, phones) || !pronunciations.some((other) => isSaidWith(sound, other));
  });
  return kept.length > 0 || SOUNDS.has(word) ? kept : meanings;
}
