import { constantFrom, property } from 'fast-check';
import { parsePhones } from '../../../api/lexicon/phones.js';
import { isExplicit } from '../../../api/text/offensive.js';
import { createEngine } from '../../../api/words/engine.js';
import { createEndingTest } from '../../../api/words/sound/vowel-classes.js';
import { readEngineFilesSync } from '../../support/lexicon.js';
import { readListedPhrases } from '../../support/phrases.js';
import { assertProperty } from '../../support/property.js';

const engine = createEngine(...readEngineFilesSync());
const british = createEngine(...readEngineFilesSync('gb'));

const wordsOf = (rows) => rows.map(({ word }) => word);
const find = (query, type, options) => wordsOf(engine.find(query, type, options));
const phrasesOf = (query, type, options) => engine.find(query, type, options).filter(({ kind }) => kind === 'phrase');
const firstScreen = (query, type) => find(query, type).slice(0, 18);
const listedPhrase = constantFrom(...readListedPhrases().filter((_, at) => at % 50 === 0));

describe('multi-word rhymes', () => {
  test.each([
    ['a phrase that leans', 'break it', 'perfect', ['make it', 'take it']],
    ['word by word', 'wake up', 'perfect', ['break up', 'make up']],
    ['the same opening', 'burn it down', 'perfect', ['turn it down']],
    ['a phrase for a word', 'sister', 'perfect', ['kissed her', 'missed her']],
    ['a phrase for a long word', 'dynamite', 'perfect', ['shine a light']],
    ['a word for a phrase', 'keep her', 'perfect', ['deeper']],
    ['a compound for a phrase', 'fun days', 'perfect', ['sundays']],
    ['the same vowels', 'broken heart', 'near', ['smoke alarm']],
    ['a pronoun on the beat', 'close to me', 'perfect', ['free']],
    ['a hurried word', 'never heard', 'perfect', ['every word']],
  ])('%s: %s', (_, query, type, expected) => {
    expect(firstScreen(query, type)).toEqual(expect.arrayContaining(expected));
  });

  test.each([
    ['shake it', 'sit'],
    ['need you', 'true'],
    ['hold me', 'free'],
    ['tell him', 'swim'],
  ])('"%s" is no perfect rhyme for %s', (query, word) => {
    expect(find(query, 'perfect')).not.toContain(word);
  });

  test('a word of one syllable has phrases only when they are asked for', () => {
    expect([...phrasesOf('light', 'perfect'), ...phrasesOf('light', 'near')]).toEqual([]);
    expect(find('light', 'perfect', { kinds: ['phrase'] })).toEqual(expect.arrayContaining(['last night']));
  });

  test('a phrase never says the query again', () => {
    expect(find("don't let it go", 'perfect')).not.toContain('let it go');
    expect(find('trust me', 'near', { kinds: ['phrase'] }).filter((text) => /^trust/.test(text))).toEqual([]);
  });

  test.each(['soldier', 'relationship', 'energy'])('no phrase for %s ends in that word', (query) => {
    const phrases = find(query, 'perfect', { kinds: ['phrase'] }).concat(find(query, 'near', { match: 2 }));
    expect(phrases.filter((text) => text.endsWith(` ${query}`))).toEqual([]);
  });

  test('loose rhymes that end in a pronoun do not take over a list', () => {
    const phrases = find('passion', 'near', { kinds: ['phrase'] }).slice(0, 18);
    expect(phrases.filter((text) => / (?:it|him|her|them|us|you|ya)$/.test(text)).length).toBeLessThan(9);
  });

  test('"to" starts no rhyme from inside a phrase', () => {
    expect(find('new sun', 'near')).toContain('true love');
    expect(find('back to one', 'near')).not.toContain('true love');
  });

  test('a strict filter chooses among all the phrases, not only the best', () => {
    const accepts = ({ syllables }) => syllables === 4;
    const rows = phrasesOf('pay the price', 'near', { accepts, isStrict: true });
    expect(rows.length).toBeGreaterThan(phrasesOf('pay the price', 'near').filter(accepts).length);
    expect(rows.every(accepts)).toBe(true);
  });

  test('a longer match keeps only the rhymes that reach that far back', () => {
    const [two, three] = [2, 3].map((match) => find('pay the price', 'perfect', { match }));
    expect(two).toEqual(expect.arrayContaining(['break the ice', 'roll the dice', 'device']));
    expect(three).toContain('break the ice');
    expect(three).not.toContain('roll the dice');
  });

  test('Britain links an R to the next word, and drops it from "her"', () => {
    expect(wordsOf(british.find('fear it', 'perfect'))).toContain('hear it');
    expect(wordsOf(british.find('keep her', 'perfect'))).toContain('deeper');
    expect(british.find('saw it', 'near').find(({ word }) => word === 'got it')).toBeUndefined();
  });

  test('a phrase is listed once, is described as it is listed, and is marked if it swears', () => {
    assertProperty(
      property(listedPhrase, (query) => {
        const rows = [...phrasesOf(query, 'perfect'), ...phrasesOf(query, 'near')];
        expect(new Set([query, ...wordsOf(rows)]).size).toBe(rows.length + 1);
        for (const { word, syllables, stress, isExplicit: isMarked } of rows.slice(0, 10)) {
          expect(engine.describe(word)).toMatchObject({ syllables, stress });
          expect(isMarked).toBe(isExplicit(word));
        }
      }),
    );
  });
});

test.each([
  ['N ER1 V AH0 S R EH1 K', 'S ER1 F DH AH0 N EH1 T', 3, true],
  ['N ER1 V AH0 S R EH1 K', 'S AH0 S P EH1 K T', 2, true],
  ['N ER1 V AH0 S R EH1 K', 'S AH0 S P EH1 K T', 3, false],
  ['M AH1 N IY0', 'S AH1 M ER0', 2, false],
  ['HH AA1 R T', 'HH AA1 T', 2, false],
  ['L AY1 T', 'T AH0 N AY1 T', 4, true],
])('%s and %s share their last %i vowels: %s', (query, other, count, expected) => {
  expect(createEndingTest([parsePhones(query)], count, 'us')(parsePhones(other))).toBe(expected);
});

describe('sound-alikes', () => {
  test.each([
    ['a vowel', 'bed', 'bad'],
    ['an added ending', 'dream', 'dreams', false],
    ['a middle consonant', 'money', 'muddy'],
    ['a vowel with its R', 'barn', 'burn'],
    ['the same the other way', 'bird', 'board'],
    ['the consonant before a beat', 'elect', 'eject'],
    ['the first consonant', 'light', 'night', false],
    ['two sounds of a short word', 'cat', 'kid', false],
    ['cot and caught as one vowel', 'knock', 'naught'],
    ['but not before R', 'park', 'port', false],
    ['no sound in common', 'owe', 'eye', false],
    ['a dropped g', 'listen', "lickin'", false],
    ['two distant sounds', 'window', 'widely', false],
  ])('%s: %s and %s', (...[, query, word, isAlike = true]) => {
    expect(find(query, 'soundAlike').includes(word)).toBe(isAlike);
  });

  test('one change comes before two', () => {
    const words = find('collection', 'soundAlike');
    expect(words[0]).toBe('connection');
    expect(words).toContain('collective');
  });
});
