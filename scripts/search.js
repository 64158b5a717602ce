#!/usr/bin/env node
import { createDeviceCheck } from '../api/search/check-definitions.js';
import { cleanQuery } from '../api/text/clean-query.js';
import { startSearch } from '../api/search/results.js';
import { createEngine } from '../api/words/engine.js';
import { readLexiconFileSync } from './lexicon-files.js';
import { HELP, QUERY_ERRORS, readArguments, UsageError } from './search/arguments.js';
import { asJson, asText } from './search/output.js';

const EXIT = { failure: 1, usage: 2 };

function complain(message, exitCode) {
  process.stderr.write(`rhyme-search: ${message}\n`);
  if (exitCode) process.exitCode = exitCode;
}

function openLexiconFile(name, open) {
  try {
    return open(readLexiconFileSync(name));
  } catch {
    complain(`The lexicon's ${name}.bin cannot be read. Build it with "npm run lexicon".`, EXIT.failure);
    return null;
  }
}

async function withDeviceDictionary(options) {
  const { openDictionary } = await import('../api/lexicon/dictionary.js');
  const dictionary = openLexiconFile('definitions', openDictionary);
  return { ...options, isDefinedOnDevice: dictionary && createDeviceCheck(dictionary) };
}

async function print(text) {
  if (!process.stdout.write(text)) await new Promise((resolve) => process.stdout.once('drain', resolve));
}

async function readLines() {
  const { createInterface } = await import('node:readline');
  return createInterface({ input: process.stdin, crlfDelay: Infinity })[Symbol.asyncIterator]();
}

async function run({ phrase, isJson, isOnline, options: asked }) {
  const engine = openLexiconFile('words', createEngine);
  if (!engine) return;
  const options = asked.filters.withDefinitionOnly ? await withDeviceDictionary(asked) : asked;

  // The HTTP client and the schemas take longer to load than a whole search takes to run.
  const online = isOnline && (await import('./search/online.js'));
  const search = online
    ? (query) => online.searchOnline(engine, query, options, complain)
    : (query) => startSearch(engine, query, options)();

  const lines = phrase === null ? await readLines() : [phrase];
  for await (const typed of lines) {
    const { query, error } = cleanQuery(typed);
    if (!error) {
      const groups = await search(query);
      await print(isJson ? asJson(query, groups) : asText(query, groups, engine.analyse(query)));
    } else if (isJson) {
      await print(`${JSON.stringify({ query: typed.trim(), error: QUERY_ERRORS[error] })}\n`);
    } else if (error !== 'empty' || phrase !== null) {
      complain(`${JSON.stringify(typed.trim().slice(0, 60))}: ${QUERY_ERRORS[error]}`, EXIT.failure);
    }
  }
}

process.stdout.on('error', (error) => {
  // A reader such as `head` has had enough, which is no failure.
  if (error.code !== 'EPIPE') complain(`The results cannot be written (${error.code}).`, EXIT.failure);
  process.exit();
});

try {
  const request = readArguments(process.argv.slice(2));
  await (request.isHelp ? print(HELP) : run(request));
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  complain(`${error.message}\nTry "rhyme-search --help".`, EXIT.usage);
}
