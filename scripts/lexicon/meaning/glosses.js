// WordNet's definitions and examples, made fit to show.
import { withoutSeparators } from '../../../api/lexicon/entry-format.js';
import { isExplicit, isSlur } from '../../../api/text/offensive.js';
import { linkedSynsets } from './wordnet.js';

const LONGEST_EXAMPLE = 60;
const FULL_DEFINITION = 60;
const ONLY_A_LABEL = /^(?:nonstandard usage|informal terms?|slang)$/;
const LABEL_AS_TEXT =
  /^(?:an? )?(informal|slang|archaic|obscene|vulgar|euphemistic)(?: (?:slang )?(?:term|word|name|expression)s?)? for /;
// One lexicographer's notes to another, which tell a writer nothing.
const NOTE_IN_BRACKETS =
  /^\((?:literal meaning|primarily \w+ sense|quantifier|(?:often )?used (?:as a combining form|in combination))[^)]*\);? /;
const NOTE_AS_CLAUSE =
  /^(?:primarily \w+ sense|(?:temporal|spatial) sense|(?:extended|literal) meanings?); |^(?:a )?gener(?:al|ic) term for /;

/** WordNet quotes `like this' and has a few stray characters. */
const tidy = (text) =>
  withoutSeparators(text)
    .replace(/`([^`']*)'/g, '"$1"')
    .replaceAll('`', "'")
    .replaceAll('s.th.', 'something')
    .replace(/\s+/g, ' ')
    .replace(/(?:; ?)+$/, '');

/** Ends a long definition at a semicolon, after which WordNet only restates it or turns to history and habitat. */
function shortened(definition) {
  const end = [...definition.matchAll(/;(?![^(]*\))/g)].find(({ index }) => index >= FULL_DEFINITION);
  return definition.slice(0, end?.index);
}

/** A gloss that is only a label ("nonstandard usage") takes the text of the sense that it hangs from. */
export function definitionOf(synset) {
  const [wider] = ONLY_A_LABEL.test(synset.definition) ? linkedSynsets(synset, 'similar', 'broader') : [];
  const text = wider ? `(informal) ${wider.definition}` : synset.definition.replace(LABEL_AS_TEXT, '($1) ');
  return shortened(tidy(text.replace(NOTE_IN_BRACKETS, '').replace(NOTE_AS_CLAUSE, '')));
}

/** A synset's examples may use any of its words, and only one that uses this word helps. */
export function exampleFor({ synset, spelling, term }) {
  const spellings = [spelling, ...(term?.forms.flat() ?? [])].map((form) => ` ${form.replaceAll('-', ' ')} `);
  return synset.examples.map(tidy).find((example) => {
    const spaced = ` ${example.toLowerCase().replace(/[^a-z]+/g, ' ')} `;
    if (example.length > LONGEST_EXAMPLE || !spellings.some((form) => spaced.includes(form))) return false;
    // Those that name people and nations are dated, and often unkind.
    return !/ [A-Z][a-z]/.test(example) && !isSlur(example) && !isExplicit(example);
  });
}
