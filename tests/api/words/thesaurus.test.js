import * as fc from 'fast-check';
import { readSections } from '../../../api/lexicon/sections.js';
import { openWordTable } from '../../../api/lexicon/word-table.js';
import { isSlur } from '../../../api/text/offensive.js';
import { createSpellings } from '../../../api/words/spellings.js';
import { createThesaurus } from '../../../api/words/thesaurus.js';
import { readEngineFilesSync } from '../../support/lexicon.js';
import { assertProperty } from '../../support/property.js';

const sections = readSections(...readEngineFilesSync());
const words = openWordTable(sections);
const spellings = createSpellings(sections, words);
const thesaurus = createThesaurus(sections, words);

const textOf = (word) => (typeof word === 'number' ? words.textOf(word) : word);
const synonymsOf = (query, limit = Infinity) =>
  thesaurus
    .synonymsOf(query)
    .slice(0, limit)
    .map(({ word }) => textOf(word));
const listedWord = fc.nat(20000).map((id) => words.textOf(id));
const typedText = fc.oneof(listedWord, fc.stringMatching(/^[a-zé' -]{1,20}$/));

describe('synonymsOf', () => {
  test.each([
    ['angry', ['furious', 'mad']],
    ['brave', ['courageous', 'fearless']],
    ['sorrow', ['grief', 'sadness']],
    ['quickly', ['rapidly', 'swiftly']],
    ['cry', ['shout', 'weep']],
  ])('puts the everyday senses of %s on the first screen', (query, wanted) => {
    expect(synonymsOf(query, 18)).toEqual(expect.arrayContaining(wanted));
  });

  test.each([
    ['hated', 'despised', 'despise'],
    ['ran', 'fled', 'flee'],
    ['stolen', 'taken', 'took'],
    ['stole', 'took', 'taken'],
    ['hoping', 'wishing', 'jumping'],
    ['hopping', 'jumping', 'wishing'],
    ['shouts', 'yells', 'yell'],
    ['children', 'kids', 'kid'],
    ['thieves', 'robbers', 'robber'],
    ['angrier', 'madder', 'furious'],
    ['biggest', 'largest', 'larger'],
    ['dreamt', 'imagined', 'imagine'],
    ['meandered', 'wandered', 'wander'],
  ])('gives %s its own inflection: %s, not %s', (query, wanted, unwanted) => {
    expect(synonymsOf(query)).toContain(wanted);
    expect(synonymsOf(query)).not.toContain(unwanted);
  });

  test('inflects only the senses of the class that inflects', () => {
    expect(synonymsOf('lit', 18)).toContain('ignited');
    expect(synonymsOf('lit')).not.toContain('thinned');
  });

  test('serves both readings of a word that is also an inflection', () => {
    expect(synonymsOf('building', 18)).toEqual(expect.arrayContaining(['edifice', 'constructing']));
  });

  test('knows phrases, and inflects them both ways', () => {
    expect(synonymsOf('give up', 18)).toContain('abandon');
    expect(synonymsOf('gave up', 18)).toContain('abandoned');
    expect(synonymsOf('died', 18)).toContain('passed away');
  });

  test.each([
    ['harbour', 'harbor'],
    ['realised', 'realized'],
    ["cryin'", 'crying'],
    ["givin' up", 'giving up'],
    ['light-hearted', 'lighthearted'],
    ['well known', 'well-known'],
  ])('reads %s as %s', (typed, standard) => {
    expect(synonymsOf(standard).length).toBeGreaterThan(3);
    expect(synonymsOf(typed)).toEqual(synonymsOf(standard));
  });

  test.each([
    ['love', 'hate'],
    ['kind', 'unkind'],
    ['hot', 'cold'],
    ['hopeful', 'hopeless'],
    ['whisper', 'scream'],
    ['sing', 'singing'],
    ['broken', 'break'],
    ['woman', 'prostitute'],
  ])('never gives %s the word %s', (query, unwanted) => {
    expect(synonymsOf(query).length).toBeGreaterThan(3);
    expect(synonymsOf(query)).not.toContain(unwanted);
  });

  test.each([
    ['lesbian', ['perverted', 'deviant', 'fairy', 'queer']],
    ['pervert', ['homosexual', 'lesbian', 'gay']],
    ['autistic', ['heartless', 'selfish']],
    ['selfish', ['autistic']],
    ['immigrant', ['intruder']],
    ['disabled', ['crippled', 'lame']],
  ])('pairs no insult with an identity: %s', (query, unwanted) => {
    expect(synonymsOf(query).filter((word) => unwanted.includes(word))).toEqual([]);
  });

  test.each(['it', 'you', 'at', 'are', 'zzxq', '__proto__', "'", ''])('has nothing for "%s"', (query) => {
    expect(synonymsOf(query)).toEqual([]);
  });

  test('lists real words once each, without the query or a slur', () => {
    assertProperty(
      fc.property(typedText, (query) => {
        const found = thesaurus.synonymsOf(query).map(({ word }) => word);
        const ids = found.filter((word) => typeof word === 'number');
        const texts = found.map(textOf);
        expect(ids.filter((id) => !words.isOffered(id))).toEqual([]);
        expect(new Set(ids.map((id) => spellings.listedIdOf(id))).size).toBe(ids.length);
        expect(new Set(texts).size).toBe(texts.length);
        expect(texts.filter((text) => text === query || isSlur(text))).toEqual([]);
      }),
      { numRuns: 600 },
    );
  });
});

describe('which words stand in', () => {
  test.each([
    ['heart', 'core', ['lung', 'kidney']],
    ['insomnia', 'sleeplessness', ['diarrhea']],
    ['spring', 'springtime', ['summer', 'winter']],
    ['decade', 'ten years', ['century', 'month']],
    ['devil', 'demon', ['vampire', 'ogre', 'annoy']],
    ['husband', 'spouse', ['chef', 'teacher']],
    ['ocean', 'brine', ['mountain', 'barrels']],
    ['house', 'home', ['stable', 'kennel']],
    ['mistake', 'blunder', ['boner']],
  ])('%s gives %s, and none of %j', (query, wanted, unwanted) => {
    expect(synonymsOf(query, 18)).toContain(wanted);
    expect(synonymsOf(query).filter((word) => unwanted.includes(word))).toEqual([]);
  });

  test.each([
    ['strolled', 'sauntered', 'walked'],
    ['sprinted', 'dashed', 'ran'],
    ['hurled', 'flung', 'threw'],
    ['devoured', 'gobbled', 'ate'],
    ['run', 'dash', 'flee'],
    ['hot', 'scorching', 'sexy'],
    ['pot', 'pan', 'marijuana'],
  ])('%s opens with %s, not %s', (query, wanted, later) => {
    expect(synonymsOf(query, 3)).toContain(wanted);
    expect(synonymsOf(query).indexOf(later)).toBeGreaterThan(2);
  });

  test.each([
    ['sky', 'firmament'],
    ['foliage', 'leaves'],
    ['milk', 'drink'],
  ])('%s is not left without %s', (query, wanted) => {
    expect(synonymsOf(query, 18)).toContain(wanted);
  });

  test("a short list of verbs is not padded because the word's nouns fill a screen", () => {
    expect(synonymsOf('giggled')).toContain('tittered');
    expect(synonymsOf('giggled')).not.toContain('shouted');
  });

  test.each([
    ["o'er", 'over', 'above'],
    ['ere', 'before', 'earlier'],
    ["ne'er", 'never', 'nevermore'],
    ["'neath", 'beneath', 'under'],
    ["heav'n", 'heaven', 'paradise'],
    ["lov'd", 'loved', 'adored'],
    ['walketh', 'walks', 'strolls'],
  ])('the poetic %s gives %s, then words such as %s', (query, plain, other) => {
    expect(synonymsOf(query)[0]).toBe(plain);
    expect(synonymsOf(query, 18)).toContain(other);
  });

  test.each([
    ['teeth', 'tees'],
    ["we'd", 'weed'],
  ])('%s is no poetic form of %s', (query, unwanted) => {
    expect(synonymsOf(query)).not.toContain(unwanted);
  });
});

describe('senses', () => {
  const textsOf = (query, choices) => thesaurus.synonymsOf(query, choices).map(({ word }) => textOf(word));

  test.each([
    ['leaves', 'foliage', 'fronds', 'departs'],
    ['leaves', 'departs', 'goes away', 'fronds'],
    ['blue', 'sad', 'glum', 'azure'],
    ['row', 'paddle', 'scull', 'quarrel'],
  ])('%s has a chip "%s" that keeps %s and drops %s', (query, label, kept, dropped) => {
    const { id } = thesaurus.sensesOf(query).find((chip) => chip.label === label);
    expect(textsOf(query, { sense: id })).toContain(kept);
    expect(textsOf(query, { sense: id })).not.toContain(dropped);
  });

  test.each([
    ['wind', 'breeze', 'coil'],
    ['tear', 'teardrop', 'rip'],
    ['tears', 'weeping', 'rips'],
    ['bow', 'ribbon', 'stoop'],
    ['lead', 'graphite', 'guide'],
    ['close', 'nearby', 'shut'],
    ['row', 'paddle', 'bicker'],
    ['wound', 'injury', 'coiled'],
    ['refuse', 'garbage', 'decline'],
  ])('one sound of %s means %s and another %s', (query, ...meanings) => {
    const heard = words
      .pronunciationsOf(words.idOf(query))
      .map((phones) => meanings.filter((word) => textsOf(query, { phones }).includes(word)).join());
    expect(new Set(heard)).toEqual(new Set(meanings));
  });

  test('every chip has its own label, and narrows the list to rows of its sense', () => {
    assertProperty(
      fc.property(listedWord, (query) => {
        const chips = thesaurus.sensesOf(query);
        expect(new Set(chips.map(({ label }) => label)).size).toBe(chips.length);
        for (const { id } of chips) {
          const senses = thesaurus.synonymsOf(query, { sense: id }).map(({ sense }) => sense);
          expect([...new Set(senses)]).toEqual([id]);
        }
      }),
      { numRuns: 600 },
    );
  });
});

describe('relatedTo', () => {
  test.each([
    ['darkness', ['night', 'midnight', 'twilight'], ['bite', 'polite', 'kite', 'entire']],
    ['sadness', ['pain', 'grief', 'weep'], ['train', 'leaf', 'sheep']],
    ['ocean', ['sea', 'shore', 'wave'], ['tea', 'door', 'shave']],
    ['broken heart', ['sorrow', 'pain'], ['borrow', 'lane']],
    ['stormy night', ['midnight', 'tempestuous'], ['polite', 'kite']],
  ])('ranks words about %s above the rest', (topic, related, unrelated) => {
    const closeness = thesaurus.relatedTo(topic);
    expect(Math.min(...related.map(closeness))).toBeGreaterThan(Math.max(...unrelated.map(closeness)));
  });

  test('sees through inflection on both sides', () => {
    const closeness = thesaurus.relatedTo('flames');
    expect(closeness('flame')).toBe(1);
    expect(closeness('blazes')).toBeGreaterThan(0.3);
  });

  test('takes ids, and a phrase by its closest word', () => {
    const closeness = thesaurus.relatedTo('darkness');
    expect(closeness(words.idOf('night'))).toBe(closeness('night'));
    expect(closeness('that night')).toBe(closeness('night'));
  });

  test('stays within 0 and 1 for any text', () => {
    assertProperty(
      fc.property(typedText, typedText, (topic, word) => {
        const closeness = thesaurus.relatedTo(topic)?.(word) ?? 0;
        expect(closeness).toBeGreaterThanOrEqual(0);
        expect(closeness).toBeLessThanOrEqual(1);
      }),
    );
  });
});
