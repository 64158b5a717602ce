import { parseArgs } from 'node:util';
import { ACCENTS } from '../../api/lexicon/accents.js';
import { cleanQuery, foldText, MAX_QUERY_LENGTH } from '../../api/text/clean-query.js';
import { MATCH_CHOICES, MOST_SYLLABLES } from '../../api/search/filters.js';
import { PLANS } from '../../api/store/plans.js';
import { RHYME_KINDS } from '../../api/words/result-types.js';

export const HELP = `Usage: rhyme-search [options] [word or phrase]

Lists perfect rhymes, near rhymes, synonyms, sound-alikes and homophones.
With no word, it reads one query per line from standard input.

  --json              Print one line of JSON per query
  --plan free|pro     Show up to ${PLANS.free.resultsPerType} or ${PLANS.pro.resultsPerType} words per group (default: free)
  --online            Ask the online services as well as the lexicon
  --accent us|gb      American or British pronunciations (default: us)
  --reading CHOICE    One pronunciation of the query, by its number or its rhyme
  --sense CHOICE      Synonyms of one meaning, by its number, label or id
  --sort best|alpha   Best match first, or A to Z (default: best)
  --first-letter X    Only words that start with X
  --common            Common words only
  --with-definition   Only words with definitions
  --syllables N       Only words of N syllables, 1 to ${MOST_SYLLABLES}; ${MOST_SYLLABLES} means ${MOST_SYLLABLES} or more
  --stress PATTERN    Only words stressed this way: da-DUM, DUM-da-da, or 01, 100
  --kind KIND,...     Only these kinds of rhyme: ${RHYME_KINDS.slice(0, 4).join(', ')},
                      ${RHYME_KINDS.slice(4).join(', ')}
  --match 2|3|4       Only rhymes that share that many of the last vowels
  --about WORD        Lift words related in meaning to WORD
  --explicit          Show explicit words
  -h, --help          Print this help
`;

export const QUERY_ERRORS = {
  empty: 'Type a word or phrase',
  letters: 'Use letters only',
  tooLong: `Use at most ${MAX_QUERY_LENGTH} characters`,
};

const FLAGS = {
  json: { type: 'boolean', default: false },
  plan: { type: 'string', default: 'free' },
  online: { type: 'boolean', default: false },
  accent: { type: 'string', default: 'us' },
  reading: { type: 'string' },
  sense: { type: 'string' },
  'first-letter': { type: 'string' },
  kind: { type: 'string', multiple: true },
  match: { type: 'string' },
  sort: { type: 'string', default: 'best' },
  common: { type: 'boolean', default: false },
  'with-definition': { type: 'boolean', default: false },
  syllables: { type: 'string' },
  stress: { type: 'string' },
  about: { type: 'string' },
  explicit: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
};

const SYLLABLE_CHOICES = Array.from({ length: MOST_SYLLABLES }, (_, index) => String(index + 1));

export class UsageError extends Error {}

function oneOf(flag, value, choices) {
  const typed = foldText(value).replace(/(?<=\w)[ -](?=\w)/g, '');
  const choice = choices.find((name) => name.toLowerCase() === typed);
  if (!choice) throw new UsageError(`--${flag} takes one of: ${choices.join(', ')}.`);
  return choice;
}

function stressPatternOf(text) {
  const pattern = text.replace(/dum/gi, '1').replace(/da/gi, '0').replace(/[\s-]/g, '');
  if (!/^[01]+$/.test(pattern)) {
    throw new UsageError('--stress takes a pattern such as da-DUM or 01.');
  }
  return pattern;
}

const kindsOf = (lists) => [
  ...new Set(lists.flatMap((list) => list.split(',')).map((kind) => oneOf('kind', kind, RHYME_KINDS))),
];

function letterOf(text) {
  if (!/^[a-z]$/.test(foldText(text))) throw new UsageError('--first-letter takes one letter from a to z.');
  return foldText(text);
}

function aboutWordOf(text) {
  const { query, error } = cleanQuery(text);
  if (error) throw new UsageError(`--about: ${QUERY_ERRORS[error]}.`);
  return query;
}

function parse(args) {
  try {
    return parseArgs({ args, options: FLAGS, allowPositionals: true });
  } catch (error) {
    throw new UsageError(error.message);
  }
}

/** What a command line asks for. `phrase` is null when the queries are to come from standard input. */
export function readArguments(args) {
  const { values, positionals } = parse(args);
  if (values.help) return { isHelp: true };

  const ifGiven = (text, read) => (text === undefined ? null : read(text));
  return {
    phrase: positionals.length > 0 ? positionals.join(' ') : null,
    isJson: values.json,
    isOnline: values.online,
    accent: oneOf('accent', values.accent, ACCENTS),
    choices: { reading: values.reading ?? null, sense: values.sense ?? null },
    options: {
      cap: PLANS[oneOf('plan', values.plan, Object.keys(PLANS))].resultsPerType,
      sortMode: oneOf('sort', values.sort, ['best', 'alpha']),
      showExplicit: values.explicit,
      filters: {
        withDefinitionOnly: values['with-definition'],
        commonOnly: values.common,
        syllables: ifGiven(values.syllables, (text) => Number(oneOf('syllables', text, SYLLABLE_CHOICES))),
        stress: ifGiven(values.stress, stressPatternOf),
        kinds: ifGiven(values.kind, kindsOf),
        match: ifGiven(values.match, (text) => Number(oneOf('match', text, MATCH_CHOICES.map(String)))),
        firstLetter: ifGiven(values['first-letter'], letterOf),
        about: ifGiven(values.about, aboutWordOf) ?? '',
      },
    },
  };
}
