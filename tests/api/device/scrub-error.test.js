import * as fc from 'fast-check';

import { scrubError, traceOf } from '../../../api/device/scrub-error.js';
import { assertProperty } from '../../support/property.js';

const FRAMES = [
  '    at search (address at /data/app/rhymesearch/index.android.bundle:1:52817)',
  '    at map (native)',
  '    at tryCallOne (address at InternalBytecode.js:1:1222)',
  '    at ?anon_0_ (http://localhost:8081/index.bundle?platform=ios:204:17)',
];

const SCRUBBED = [
  'Error: TypeError',
  '    at search (address at index.bundle:1:52817)',
  '    at ?anon_0_ (address at index.bundle:204:17)',
].join('\n');

function hermesError(message, fields) {
  const error = new TypeError(message);
  error.stack = [message ? `TypeError: ${message}` : 'TypeError', ...FRAMES].join('\n');
  return Object.assign(error, fields);
}

test('keeps functions and positions, and drops the message, paths and attached data', () => {
  const url = 'https://words.example/?rel_rhy=heartache';
  const scrubbed = scrubError(hermesError(`Request to ${url} failed`, { config: { url }, cause: new Error(url) }));
  expect([scrubbed.message, scrubbed.stack, scrubbed.cause, scrubbed.config]).toEqual([
    'TypeError',
    SCRUBBED,
    undefined,
    undefined,
  ]);
});

test('the report is the same whatever the message, even one whose lines look like frames', () => {
  const line = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('    at midnight (my secret verse:1:2)'));
  assertProperty(
    fc.property(fc.array(line), (lines) => {
      expect(scrubError(hermesError(lines.join('\n'))).stack).toBe(SCRUBBED);
    }),
  );
});

test('an error name that is not the language’s own is dropped', () => {
  expect(traceOf(hermesError('failed', { name: 'heartache' })).name).toBe('Error');
});

test.each(['my secret verse', { stack: FRAMES.join('\n') }, null])('says nothing of the thrown value %p', (thrown) => {
  expect(traceOf(thrown)).toEqual({ name: 'Error', frames: [] });
});
