import { linkedSynsets } from './wordnet.js';

const OFFENSIVE_USAGES = ['disparagement', 'ethnic slur'];
const OFFENSIVE_GLOSS = /offensive (?:term|name|word)|ethnic slur\)|derogatory|disparaging (?:term|name)/;
const SLANG_USAGES = ['slang', 'colloquialism', 'archaism', 'obscenity', 'trade name'];
const SLANG_GLOSS = /^\(?(?:informal|slang|street name|obscene|vulgar|archaic|obsolete)/;
// A sense with more words than this is a pile of nicknames.
const MOST_PLAIN_WORDS = 10;
const SEXUAL_GLOSS =
  /prostitut|promiscu|adulter(?:y|ous|er|ess)|cohabit|extramarital|sexual(?:ly| intercourse| act| favors| desire| arousal| relation| pleasure| climax)|sexy|obscene|\banal |genital|penis|copulat|masturbat|\bsemen|have sex/;
const DRUG_GLOSS = /street name|narcotic|barbiturate|marijuana|cocaine|heroin\b|hallucinog|amphetamine/;

/** Marks a synset as an insult, as slang (or as obsolete), as sexual, or as a term of one trade or science. */
export function markSense(synset) {
  const { definition, words } = synset;
  const usages = linkedSynsets(synset, 'usage').map((usage) => usage.words[0]);
  const isUsedAs = (marks) => usages.some((usage) => marks.includes(usage));
  synset.isOffensive = isUsedAs(OFFENSIVE_USAGES) || OFFENSIVE_GLOSS.test(definition);
  synset.isSlang =
    isUsedAs(SLANG_USAGES) ||
    SLANG_GLOSS.test(definition) ||
    DRUG_GLOSS.test(definition) ||
    words.length > MOST_PLAIN_WORDS;
  synset.isSexual = SEXUAL_GLOSS.test(definition);
  synset.isTechnical = synset.links.some(({ relation }) => relation === 'topic');
}
