import { ADJECTIVE, VERB } from '../../../api/lexicon/parts-of-speech.js';
import { parseGloss, parseSynset, synsetKey } from '../../../scripts/lexicon/meaning/parse-synset.js';

test('reads the words, links and frames of a verb', () => {
  const line =
    '00000100 36 v 02 hum 0 sing_softly 0 002 @ 00000200 v 0000 ! 00000300 v 0201 02 + 02 00 + 08 02 | sing with closed lips; "hum a tune"  ';
  expect(parseSynset(line)).toMatchObject({
    part: VERB,
    field: 36,
    words: ['hum', 'sing softly'],
    links: [
      { relation: 'broader', target: synsetKey(VERB, 200), from: -1, to: -1 },
      { relation: 'antonym', target: synsetKey(VERB, 300), from: 1, to: 0 },
    ],
    frames: [
      { number: 2, word: -1 },
      { number: 8, word: 1 },
    ],
    definition: 'sing with closed lips',
    examples: ['hum a tune'],
  });
});

test("drops an adjective's position marker", () => {
  expect(parseSynset('00000400 00 s 01 aglow(p) 0 000 | softly bright  ')).toMatchObject({
    part: ADJECTIVE,
    isSatellite: true,
    words: ['aglow'],
    definition: 'softly bright',
  });
});

test('keeps the clauses of a definition, and leaves out the authors of examples', () => {
  expect(parseGloss('low; not loud; "a soft word"- A. Poet; "soft rain"')).toEqual({
    definition: 'low; not loud',
    examples: ['a soft word', 'soft rain'],
  });
});
