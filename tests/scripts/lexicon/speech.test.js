import { isUnfit } from '../../../scripts/lexicon/phrases/unfit.js';
import { readLanguageModel } from '../../../scripts/lexicon/speech/language-model.js';
import { readListedPhrases } from '../../support/phrases.js';

const stored = (chance) => Math.log(chance) / Math.log(1.0001);

function packed(records, widths) {
  const bits = records.flatMap((fields) =>
    fields.flatMap((value, at) => Array.from({ length: widths[at] }, (_, bit) => (value >> bit) & 1)),
  );
  const bytes = Buffer.alloc(Math.ceil(bits.length / 8) + 8);
  bits.forEach((bit, at) => (bytes[at >> 3] |= bit << (at & 7)));
  return bytes;
}

/** A model of three words that lists "let it", "it go" and "let it go". */
function smallModel() {
  const bytesOf = (array) => Buffer.from(array.buffer);
  const table = (...chances) => bytesOf(Float32Array.from({ length: 2 ** 16 }, (_, at) => stored(chances[at] ?? 1)));
  const word = (chance, backOff, firstPair) => [
    bytesOf(Float32Array.of(stored(chance), stored(backOff))),
    bytesOf(Uint32Array.of(firstPair)),
  ];
  return Buffer.concat([
    Buffer.from('Trie Language Model\x03'),
    bytesOf(Uint32Array.of(3, 2, 1, 0)),
    ...[table(0.4, 0.3), table(0.5, 0.9), table(0.8)],
    ...[word(0.2, 0.6, 0), word(0.5, 0.7, 0), word(0.3, 1, 1), word(1, 1, 2)].flat(),
    packed(
      [
        [0, 0, 0, 0],
        [1, 1, 1, 0],
        [0, 0, 0, 1],
      ],
      [2, 16, 16, 1],
    ),
    packed(
      [
        [0, 0],
        [0, 0],
      ],
      [2, 16],
    ),
    bytesOf(Uint32Array.of(10)),
    Buffer.from('let\0it\0go\0'),
  ]);
}

describe('the language model', () => {
  const model = readLanguageModel(smallModel());

  test('lists its runs in spoken order', () => {
    const runs = [];
    model.forEachRun((run) => runs.push(run.map((id) => model.words[id]).join(' ')));
    expect(runs).toEqual(['let it', 'it go', 'let it go']);
  });

  test.each([
    ['it', 0.5],
    ['let it', 0.4],
    ['let it go', 0.8],
    ['let go', 0.6 * 0.3],
    ['go it go', 0.3],
    ['let it let', 0.5 * 0.7 * 0.2],
  ])('gives the chance of the last word of "%s", backing off where it is not listed', (text, chance) => {
    const ids = text.split(' ').map((word) => model.words.indexOf(word));
    expect(Math.exp(model.logChance(...ids))).toBeCloseTo(chance, 4);
  });

  test('refuses another kind of file', () => {
    expect(() => readLanguageModel(Buffer.from('\\data\\\nngram 1=3'))).toThrow('Not a CMU Sphinx trigram model');
  });
});

describe('the table of phrases', () => {
  const phrases = new Set(readListedPhrases());

  test.each([
    ['whole phrases', true, ['oak tree', 'pop the question', 'tried and true', 'lay it down', 'so long', 'told ya']],
    ['fragments', false, ['of the', 'said he', 'care of it', 'lot of sense', 'feet tall', 'sick of']],
    ['halves of compounds', false, ['make a phone', 'fly zone', 'worm hole', 'child hood']],
    ['chatter', false, ['kind of guy', 'said honey', 'look like']],
    ['grim subjects', false, ['final solution', 'school shooting', 'mental retardation', 'slit my wrists']],
    ['names', false, ['bill gates', 'new york', 'like john', 'george bush']],
    ['inventions', false, ['treatment cure', 'bedroom bed', 'fell you']],
  ])('%s are listed: %s', (_, isListed, texts) => {
    expect(texts.filter((text) => phrases.has(text) !== isListed)).toEqual([]);
  });

  test('holds nothing that the rules now refuse', () => {
    expect(['beat her', 'child abuse', 'black people', 'blow me', 'beat it', 'black cat'].map(isUnfit)).toEqual([
      ...[true, true, true, true],
      ...[false, false],
    ]);
    expect([...phrases].filter(isUnfit)).toEqual([]);
  });
});
