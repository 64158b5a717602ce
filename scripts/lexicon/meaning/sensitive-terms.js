// The sources are decades old. Left alone, they put "pervert" beside "lesbian" and "heartless" beside "autistic".
// The lists and patterns are model-written.
import minBy from 'lodash/minBy.js';

const wordSet = (text) => new Set(text.split(/\s+/));

const IDENTITY_GLOSS =
  /homosexual|bisexual|(?:same|own|opposite|both) sex|sex change|autis|retard(?:ed|ation)|racial group|dark[- ]skinned|melanin|\bJew|Muslim|Islam|American Indian/;
const IDENTITY_WORDS = wordSet(`
  aboriginal aborigine albino amputee asexual autism autistic bipolar deaf deaf-mute deafness disability disabled dyslexia
  dyslexic epileptic ethnic feminism feminist handicapped hermaphrodite immigrant intersex lesbianism migrant oriental
  paraplegic quadriplegic refugee schizophrenia schizophrenic semitic transsexual`);
const DEMEANING_WORDS = wordSet(`
  auntie butch colored cripple crippled deaf-and-dumb deaf-mute defective deviant deviate effeminate fairy invert lame
  mannish pansy pervert perverted queen queer unnatural`);

// By WordNet's own order, since ours puts sexual senses last.
const commonestSenseOf = (term) => minBy(term.senses, 'number');
const mainGlossOf = (term) => commonestSenseOf(term)?.synset.definition ?? '';

/** Whether a term's main sense is sexual. Such words are not put forward for "woman" or "friend". */
export const isSexual = (term) => Boolean(commonestSenseOf(term)?.synset.isSexual);

/** Whether a term says who someone is. It is paired only with words of the very same sense. */
export const isIdentity = (term) => IDENTITY_WORDS.has(term.lemma.text) || IDENTITY_GLOSS.test(mainGlossOf(term));

/** Whether a word, harmless elsewhere, is an insult when it stands for an identity. */
export const isDemeaning = (term) => DEMEANING_WORDS.has(term.lemma.text);
