// Words that are said letter by letter: NYC, brb.
import { demoted, parsePhones } from '../lexicon/phones.js';

const NAMES = `EY1,B IY1,S IY1,D IY1,IY1,EH1 F,JH IY1,EY1 CH,AY1,JH EY1,K EY1,EH1 L,EH1 M,EH1 N,OW1,P IY1,K Y UW1,AA1 R,
EH1 S,T IY1,Y UW1,V IY1,D AH1 B AH0 L Y UW0,EH1 K S,W AY1,Z IY1`.split(/,\n?/);

/** The names of the letters a to z, with the main stress on the last. */
export const sayLetters = (letters, accent) =>
  [...letters].flatMap((letter, at) => {
    const name = parsePhones(letter === 'z' && accent === 'gb' ? 'Z EH1 D' : NAMES[letter.charCodeAt(0) - 97]);
    return at < letters.length - 1 ? demoted(name) : name;
  });

const ONSET = /^(?:[bcfgkpsv]l|[bcdfgkptv]r|s[chkmnpqtvw]r?|[ctpwzgkr]h[rl]?|spl|sch\w?|[dtgk]w|[gk]n|wr|ps|ts|[^x])?$/;
const CODA =
  /^(?:(.)\1t?|[lr][^hjqw]|[lnrt]ch|[lmnrf]th|[cstpg]h|m[bfnp]|mph|n[cdgktx]|s[ckmpt]|[cfpx]t|ght|ck|[wy].?|[^jq])?[sz]?$/;

/** Whether English could say these letters as a word: they have a vowel, and open and close as its words do. */
export function isSayable(letters) {
  const [, onset, coda] = /^([^aeiouy]*)[aeiouy](?:.*[aeiouy])?([^aeiouy]*)$/.exec(letters) ?? [];
  return onset !== undefined && ONSET.test(onset) && CODA.test(coda);
}
