import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { readLexiconFile } from '../../../api/lexicon/read-lexicon-file';
import { useAccent } from '../../../components/data/use-accent.js';
import { useEngine } from '../../../components/data/use-engine.js';
import { eventually, renderAppHook } from '../../support/render-hook.js';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

function renderIn(regionCode, options) {
  useLocales.mockReturnValue([{ languageCode: 'en', regionCode }]);
  readLexiconFile.mockClear();
  // Several screens hold the engine at once.
  const useScreens = () => ({ ...useEngine(), twin: useEngine(), choice: useAccent(), client: useQueryClient() });
  const rendered = renderAppHook(useScreens, options);
  const opened = (accent) => eventually(() => expect(rendered.result.current.engine?.accent).toBe(accent));
  return { ...rendered, opened };
}

const filesRead = () => readLexiconFile.mock.calls.flat();

test.each([
  ['AU', 'gb'],
  ['FR', 'us'],
])('in the region %s only the %s index is read', async (region, accent) => {
  await renderIn(region).opened(accent);
  expect(filesRead()).toEqual(['words', accent]);
});

test("the writer's choice wins over the region", async () => {
  await renderIn('GB', { settings: { englishAccent: 'us' } }).opened('us');
  expect(filesRead()).toEqual(['words', 'us']);
});

test('a switch reads only the other accent’s file, and lets go of the first', async () => {
  const { result, opened } = renderIn('US');
  await opened('us');
  act(() => result.current.choice[1]('gb'));
  expect(result.current.engine).toBeNull();
  await opened('gb');
  const held = result.current.client.getQueriesData({ queryKey: ['lexicon'] });
  expect(held.map(([, part]) => part.opened.accent)).toEqual(['gb']);
  expect(filesRead()).toEqual(['words', 'us', 'gb']);
});

test('a double tap on the switch ends in the first accent', async () => {
  const { result, opened } = renderIn('US');
  await opened('us');
  act(() => result.current.choice[1]('gb'));
  act(() => result.current.choice[1]('us'));
  await act(async () => {});
  await opened('us');
  expect(result.current.isBroken).toBe(false);
});
