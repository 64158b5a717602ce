import * as fc from 'fast-check';
import { homophonesIn, plainTextOf } from '../../../api/providers/wiktionary-markup.js';
import { assertProperty } from '../../support/property.js';

const english = (line) => `{{also|Pear}}\n==English==\n===Pronunciation===\n* ${line}\n`;
const anyWord = fc.stringMatching(/^[a-z][a-z'-]{0,8}$/);

test.each([
  ['{{homophones|en|pair|pare}}', ['pair', 'pare']],
  ['{{hmp|en|pair}} and {{homophone|en| pare }}', ['pair', 'pare']],
  ['{{homophones|en|pair|q1=some {{a|UK|AU}} accents|pare}}', ['pair', 'pare']],
  ['{{homophones|en|pair<q:rare>|pare<aa:<<pin-pen>> merger>|père<t:a=b>}}', ['pair', 'pare', 'père']],
  ['{{homophones|en|[[pair]]|[[pare#English|pare]]||}}', ['pair', 'pare']],
  ['<!-- {{homophones|en|peer}} -->{{rhymes|en|ɛə}}', []],
  ['{{homophones|fr|paire}}', []],
  ['{{homophones|en|pair', []],
])('%s lists %j', (line, words) => expect(homophonesIn(english(line))).toEqual(words));

test('only the English section counts, with every pronunciation in it', () => {
  const page = [
    '==Translingual==\n{{hmp|en|before}}',
    '== English ==\r\n===Etymology 1===\n{{hmp|en|reed}}\n===Etymology 2===\n{{hmp|en|red}}',
    '==Middle English==\n{{hmp|en|after}}',
  ];
  expect(homophonesIn(page.join('\n'))).toEqual(['reed', 'red']);
  expect(homophonesIn(page[2])).toEqual([]);
});

test('listed words are read back whatever stray markup follows', () => {
  const markup = fc.array(fc.constantFrom('{{', '}}', '|', '=', '<', '>', '[[', ']]', '<!--', '\n', 'x'));
  assertProperty(
    fc.property(fc.array(anyWord), markup, (words, noise) => {
      expect(homophonesIn(english(`{{homophones|en|${words.join('|')}}}${noise.join('')}`))).toEqual(words);
    }),
  );
});

test.each([
  ['A <a href="/wiki/pet" title="a > b">pet</a>.', 'A pet.'],
  ['salt &amp; pepper&nbsp;&#8212; &lt;b&gt;', 'salt & pepper — <b>'],
  ['A person:\n<ol><li>A spiteful one.', 'A person:'],
  ['<style>.defdate{font-size:smaller}</style>Old.<script>run()</script>', 'Old.'],
  ['one line<br>the <b>next', 'one line the next'],
])('%s reads as %s', (html, text) => expect(plainTextOf(html)).toBe(text));

test('escaped text survives any tags around it', () => {
  const escaped = (text) => text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  assertProperty(
    fc.property(fc.string(), fc.array(fc.constantFrom('<i>', '</i>', '<span class="x">', '</a>')), (text, tags) => {
      expect(plainTextOf(tags.join('') + escaped(text) + tags.join(''))).toBe(text.replace(/\s+/g, ' ').trim());
    }),
  );
});
