import { act } from '@testing-library/react-native';

import { readLexiconFile } from '../../../api/lexicon/read-lexicon-file';
import { useDefinition } from '../../../components/word/use-definition.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { eventually, renderAppHook } from '../../support/render-hook.js';
import { ONLINE_ONLY_WORD } from '../../support/stand-in/index.js';
import { standIn } from '../../support/stand-in/jest.js';

async function openWord(word, status, options) {
  const row = { word };
  const hook = renderAppHook(() => useDefinition(row), options);
  await eventually(() => expect(hook.result.current.status).toBe(status));
  return hook;
}

const countsOf = ({ current }) => current.definition.meanings.map(({ definitions }) => definitions.length);
const phoneticOf = ({ current }) => current.definition.phoneticParts.map(({ text }) => text).join('');
const askedSources = () => standIn.requests.map(({ sourceId }) => sourceId).sort();

test('the lexicon answers while the services hang, inflections included', async () => {
  standIn.behave('all', 'hang');
  const { result } = await openWord('ran', 'found');
  await eventually(() => expect(phoneticOf(result)).toBe('/ɹæn/'));
  expect(result.current).toMatchObject({ definition: { headword: 'run' }, isGuess: false });
  expect(countsOf(result).reduce((sum, count) => sum + count)).toBe(3);
});

test('Free asks for no recording, and a restart reads the entry from the cache', async () => {
  const disk = createMemoryDisk();
  (await openWord(ONLINE_ONLY_WORD, 'found', { disk })).unmount();
  const { result } = await openWord(ONLINE_ONLY_WORD, 'found', { disk });
  expect(countsOf(result)).toEqual([2, 1]);
  expect(result.current.definition.credits.map(({ name }) => name)).toEqual(['Wiktionary', 'FreeDictionaryAPI.com']);
  expect(askedSources()).toEqual(['freedictionary']);
});

test('Pro gets the extras and the recording', async () => {
  const { result } = await openWord(ONLINE_ONLY_WORD, 'found', { isPro: true });
  await eventually(() => expect(result.current.definition.audioUrl).toMatch(/moonlane-us\.mp3$/));
  expect(countsOf(result)).toEqual([3, 1]);
  expect(result.current.definition.meanings[0]).toMatchObject({
    synonyms: [{ word: 'moonglade' }],
    antonyms: [{ word: 'shadow' }],
  });
});

test('a word that no one has is not found, once a dictionary has said so', async () => {
  await openWord('qwzx', 'notFound');
  expect(askedSources()).toEqual(['freedictionary']);
});

test('with no connection it has failed instead, and a retry mends that', async () => {
  standIn.behave('all', 'offline');
  const { result } = await openWord(ONLINE_ONLY_WORD, 'failed');
  standIn.reset();
  act(() => result.current.retry());
  await eventually(() => expect(result.current.status).toBe('found'));
});

test.each([
  ['every dictionary is off', 'qwzx', { sourcesOff: ['freedictionary', 'wiktionary', 'dictionaryapi'] }],
  ['the text is not a word', '../secret?x=1', {}],
])('nothing is sent when %s', async (_, word, settings) => {
  await openWord(word, 'notFound', { isPro: true, settings });
  expect(standIn.requests).toEqual([]);
});

test('an unreadable lexicon leaves the online entry', async () => {
  for (let file = 0; file < 3; file++) readLexiconFile.mockRejectedValueOnce(new Error('Unreadable'));
  const { result } = await openWord('night', 'found');
  expect(result.current.definition).toMatchObject({
    phoneticParts: [{ text: '/naɪt/' }],
    meanings: [{ definitions: [{ text: 'The dark hours.' }] }],
  });
});
