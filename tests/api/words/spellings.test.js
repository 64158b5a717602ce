import { createSpellings } from '../../../api/words/spellings.js';
import { sections, words } from '../../support/vocabulary.js';

const { formsOf, listedSpellingOf, varietyOf } = createSpellings(sections, words);

test.each([
  ['flavour', 'flavor'],
  ['theatre', 'theater'],
  ['realised', 'realized'],
  ['travelling', 'traveling'],
  ['defence', 'defense'],
  ['grey', 'gray'],
  ['manoeuvre', 'maneuver'],
  ['smoulder', 'smolder'],
])('%s and %s are one word, listed in the variety of the query', (british, american) => {
  expect(formsOf(british)).toContain(american);
  expect(formsOf(american)).toContain(british);
  expect(varietyOf(british)).toBe('british');
  expect(listedSpellingOf(american, 'british')).toBe(british);
  expect(listedSpellingOf(british, 'american')).toBe(american);
  expect(listedSpellingOf(british)).toBe(listedSpellingOf(american));
});

test.each([
  ['four', 'for'],
  ['tour', 'tor'],
  ['prise', 'prize'],
  ['filled', 'filed'],
  ['cheque', 'check'],
  ['rose', 'rosé'],
  ['robin', 'robing'],
])('%s and %s are different words', (word, other) => {
  expect(formsOf(word)).not.toContain(other);
});

test.each([
  ["fallin'", 'falling'],
  ['fallin', 'falling'],
  ['cliche', 'cliché'],
  ['yeahhh', 'yeah'],
  ['didnt', "didn't"],
  ['ok', 'okay'],
  ['true colours', 'true colors'],
  ['snorb', 'snorb'],
])('%s is listed as %s', (text, listed) => {
  expect(listedSpellingOf(text)).toBe(listed);
});

test("a word's forms include its dropped g and its plain letters", () => {
  expect(formsOf('falling')).toEqual(expect.arrayContaining(['falling', "fallin'", 'fallin']));
  expect(formsOf('cliché')).toContain('cliche');
  expect(formsOf('thing')).toEqual(['thing']);
});

test('a phrase takes its variety from any word that shows one, or else from the accent', () => {
  expect(varietyOf('my favourite song')).toBe('british');
  expect(varietyOf('neighbor')).toBe('american');
  expect(varietyOf('my best song')).toBe('american');
});

test('a spelling that both varieties use stays put', () => {
  expect(listedSpellingOf('practice', 'british')).toBe('practice');
});
