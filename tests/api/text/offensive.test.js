import { isClinical, isExplicit, isNameOrJunk, isSlur } from '../../../api/text/offensive.js';
import { words } from '../../support/vocabulary.js';

test.each([
  'wop',
  'wops',
  'gypsies',
  'gypped',
  "wop's",
  'Wop',
  'wöp',
  'wooop',
  'you old wop',
  'half-breeds',
  'white trash',
])('%s is a slur', (text) => {
  expect(isSlur(text)).toBe(true);
});

test.each([
  'shit',
  'shitshow',
  'unfuckwithable',
  'fuuuuck',
  "wankin'",
  'asses',
  'kick ass',
  'son-of-a-bitch',
  'jerk off',
])('%s is explicit', (text) => {
  expect([isExplicit(text), isSlur(text)]).toEqual([true, false]);
});

test.each(
  `assess, class, cockpit, cocktail, cocked, peacock, cumin, document, titter, title, shiitake, mishit, scunthorpe, swank,
  spices, spicy, raccoon, snigger, niggardly, dickens, scrap, grape, rapper, rapping, therapist, analyst, hello, constructor,
  pussy willow, tit for tat, honky-tonk, a chink in the armour, homo sapiens, hard on me, who're`.split(/,\s+/),
)('%s is innocent', (text) => {
  expect([isExplicit(text), isSlur(text)]).toEqual([false, false]);
});

test('an innocent phrase does not excuse the rest of the text', () => {
  expect(isExplicit('tit for tat shit')).toBe(true);
});

test.each([
  ['kowalski', true],
  ["kowalski's", true],
  ['irc', true],
  ['q', true],
  ['paris', false],
  ["moon's", false],
  ["fallin'", false],
  ['snorb', false],
  ['bright light', false],
])('is %s known only as a name or junk? %s', (text, expected) => {
  expect(isNameOrJunk(text, words)).toBe(expected);
});

test.each([
  ['ovaries', true],
  ['urinating', true],
  ['his prostate', true],
  ['heart', false],
  ['breast', false],
  ['analysis', false],
])('is %s clinical? %s', (text, expected) => {
  expect(isClinical(text)).toBe(expected);
});
