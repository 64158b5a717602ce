import { screen } from 'expo-router/testing-library';
import { reflow } from '../../components/settings/reflow';
import { find, launchApp, press } from '../support/render-app.js';

const NOTICES = require('../../assets/lexicon/notices.json');

test('the privacy text names the build’s developer, contact and policy, and covers retention and deletion', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_DEVELOPER: 'Example & Co',
    EXPO_PUBLIC_CONTACT: 'privacy@example.org',
    EXPO_PUBLIC_PRIVACY_URL: 'https://example.org/privacy',
  });
  await launchApp({ url: '/about' });
  expect(await find('Privacy policy')).toHaveProp('href', 'https://example.org/privacy');
  for (const words of [/Example & Co/, /privacy@example\.org/, /90 days/, /until you delete/]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/collect nothing/)).toBeNull();
});

test('a licence is shown without its file’s line breaks', async () => {
  await launchApp({ url: '/about' });
  await press(/^WordNet/);
  expect(screen.getByText(/the LICENSEE/).props.children).toContain('the LICENSEE, by Princeton University under');
});

test('reflowing keeps headings, paragraphs, lists and copyright lines apart', () => {
  const wrapped = [
    'Copyright 1995-2014 The First Holder. All rights reserved.',
    'Copyright 2015 The Second Holder',
    '',
    '------------------------------------------------------------',
    'TERMS',
    '1. The first condition is long enough to run over the end of',
    '   its line, and its second line is just as long as its first.',
    '2. The second is short.',
  ];
  expect(reflow(wrapped.join('\r\n')).split('\n')).toEqual([
    ...wrapped.slice(0, 3),
    'TERMS',
    '1. The first condition is long enough to run over the end of its line, and its second line is just as long as its first.',
    '2. The second is short.',
  ]);
});

test.each(NOTICES)('reflowing keeps every word of $name', ({ text }) => {
  const wordsOf = (prose) => prose.match(/\S*[a-z\d]\S*/gi);
  expect(wordsOf(reflow(text))).toEqual(wordsOf(text));
});
