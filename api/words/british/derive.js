// The British reading of a word, from its American one and its spelling.
import {
  isPrimary,
  isVowel,
  nameOf,
  parsePhones,
  PHONE,
  stressOf,
  toArpabet,
  UNSTRESSED,
  withoutStress,
  withStress,
} from '../../lexicon/phones.js';
import { withoutAccents } from '../../text/letters.js';
import { spellingStartsOf } from '../letter-alignment.js';
import { britishVowelFor } from './vowels.js';
import { LATE_ATE } from './word-sets.js';

const { AA, AH, AR, AW, AY, ER, IA, IY, OH, OY, R } = PHONE;

// Endings that Britain says otherwise: [spelling, American sounds, British sounds].
const ENDINGS = [
  [/[ae]r(?:y|ies)$/, /(?<=1.*)EH[02] R IY[02]( Z)?$/, 'AH0 R IY0$1'],
  [/(?<!st)or(?:y|ies)$/, /(?<=1.*)AO[02] R IY[02]( Z)?$/, 'AH0 R IY0$1'],
  [/mon(?:y|ies)$/, /(?<=1.*)OW2 N IY0/, 'AH0 N IY0'],
  [/ative/, /(?<=1.*)EY2 T IH0 V/, 'AH0 T IH0 V'],
  [/i[sz]ation/, /[AI]H0 Z EY1/, 'AY0 Z EY1'],
  // The letter's name, in an initialism: zed.
  [/z(?![aeiouyz])/, /Z IY([12])/g, 'Z EH$1 D'],
  [LATE_ATE, /1((?: [A-Z]+)*) EY[02] T/, '0$1 EY1 T'],
];

function withBritishEnding(word, phones) {
  const rule = ENDINGS.find(([spelling]) => spelling.test(word));
  return rule ? parsePhones(toArpabet(phones).replace(rule[1], rule[2])) : phones;
}

// tune, due, new, enthuse, assume
const takesYod = (previous, { marked, spelling }) =>
  /^(?:u|e[uw]|ieu)/.test(spelling) && (['T', 'D', 'N', 'TH'].includes(nameOf(previous)) || /s\+um/.test(marked));

/** An R is said only before a vowel. After a long glide it leaves a weak vowel behind: fire, hour. */
function withoutSilentR(phones) {
  const said = [];
  phones.forEach((code, at) => {
    const isLinked = isVowel(phones[at + 1]);
    const previous = withoutStress(said.at(-1));
    if (code === ER + UNSTRESSED) said.push(...(isLinked ? [AH, R] : [AH]));
    else if (code !== R || isLinked) said.push(code);
    else if ([AY, AW, OY].includes(previous)) said.push(AH);
  });
  return said;
}

/** A British pronunciation with its last R put back, as it is heard before a suffix: star, starring. */
export const withLinkingR = (word, phones) =>
  /r[eh]?$/.test(word) && isVowel(phones.at(-1)) ? [...phones, R] : phones;

/** Finishes a word that was put together from British stems, and from affixes or letter names in American. */
export const joinedInBritish = (phones) =>
  withoutSilentR(
    Array.from(phones, (code, at) =>
      withoutStress(code) === AA ? withStress(phones[at + 1] === R ? AR : OH, stressOf(code)) : code,
    ),
  );

// idea and theatre have the vowel of near.
const withNearVowel = (phones) =>
  phones.flatMap((code, at) => {
    const isGlide = (first, second) => isPrimary(first) && withoutStress(first) === IY && second === AH + UNSTRESSED;
    if (isGlide(code, phones[at + 1])) return [withStress(IA, stressOf(code))];
    return isGlide(phones[at - 1], code) ? [] : [code];
  });

function placeOf(word, start, phones, at) {
  const [before, spelling] = [word.slice(0, start), word.slice(start)];
  const hasR = phones[at + 1] === R;
  return {
    before,
    spelling,
    marked: `${before}+${spelling}`,
    next: nameOf(phones[at + 1] ?? -1),
    isStressed: stressOf(phones[at]) !== UNSTRESSED,
    isBeforeVowel: isVowel(phones[at + 1]),
    hasR,
    isLinked: hasR && isVowel(phones[at + 2]),
  };
}

/** Each accepted way to say one vowel. A name without a stress digit keeps the American vowel's stress. */
function waysForVowel(phones, at, place) {
  const vowel = nameOf(phones[at]);
  const british = britishVowelFor(vowel, place);
  // An R slips in after these long vowels: drawing, boring.
  const takesR = place.isBeforeVowel && (british === 'AO' || british === 'AR');
  return (takesR ? [british, `${british} R`] : british.split('|')).map((names) => {
    const [first, ...rest] = parsePhones(names);
    const sounds = [stressOf(first) ? first : withStress(first, stressOf(phones[at])), ...rest];
    const hasYod = /^(?:U[WHA]|AO)/.test(names) && /^(?:U|ER)/.test(vowel) && at > 0 && takesYod(phones[at - 1], place);
    return hasYod ? [PHONE.Y, ...sounds] : sounds;
  });
}

/** `toBritish(text, americanPhones)` gives one or two British pronunciations, the usual one first. */
export function createBritishReader(pairingCosts) {
  return function toBritish(text, american) {
    const word = withoutAccents(text).replace(/[^a-z]/g, '');
    const phones = withBritishEnding(word, Array.from(american));
    // Letters that are said by name (DVR) leave nothing to go by.
    const starts = spellingStartsOf(pairingCosts, word, phones);
    const choices = phones.map((code, at) =>
      isVowel(code) ? waysForVowel(phones, at, placeOf(word, starts?.[at] ?? word.length, phones, at)) : [[code]],
    );
    const picks = choices.some((ways) => ways.length > 1) ? [0, -1] : [0];
    return picks.map((pick) => withNearVowel(withoutSilentR(choices.flatMap((ways) => ways.at(pick)))));
  };
}
