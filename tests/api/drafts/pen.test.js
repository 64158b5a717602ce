import { trackCaret } from '../../../api/drafts/caret.js';
import { createPen } from '../../../api/drafts/pen.js';

afterEach(() => jest.useRealTimers());

const move = (caret, ...positions) => positions.forEach((at) => caret.selected({ start: at, end: at }));

function tap(caret, position) {
  caret.pressed();
  move(caret, position);
  caret.released();
}

function doubleTap(caret, start, end, firstTap = start + 1) {
  tap(caret, firstTap);
  caret.pressed();
  caret.selected({ start, end });
  caret.released();
}

describe('the place for a word', () => {
  test('stays where the writer was typing while they select one word, then another', () => {
    const caret = trackCaret(40);
    caret.typed(41);
    move(caret, 41);
    doubleTap(caret, 5, 10);
    doubleTap(caret, 20, 25);
    expect([caret.insertionPoint(), caret.selection()]).toEqual([41, { start: 20, end: 25 }]);
  });

  test('follows typing whose move of the caret is reported first', () => {
    const caret = trackCaret(40);
    move(caret, 41);
    caret.typed(41);
    doubleTap(caret, 5, 10);
    expect(caret.insertionPoint()).toBe(41);
  });

  test('stays after that typing when keys, with no press, then point at a word', () => {
    const caret = trackCaret(40);
    move(caret, 41);
    caret.typed(41);
    move(caret, 20, 7);
    caret.forgetLastStop();
    expect(caret.insertionPoint()).toBe(41);
  });

  test('is where the caret was put before selecting, or has been put since', () => {
    const caret = trackCaret(40);
    tap(caret, 30);
    doubleTap(caret, 5, 10);
    expect(caret.insertionPoint()).toBe(30);
    tap(caret, 7);
    expect(caret.insertionPoint()).toBe(7);
  });

  test('is not anywhere that the caret passed on its way to the selection', () => {
    const caret = trackCaret(40);
    move(caret, 18, 12, 11, 10);
    caret.selected({ start: 9, end: 10 });
    caret.selected({ start: 5, end: 10 });
    expect(caret.insertionPoint()).toBe(40);
  });

  test('ignores several taps inside the word that is then selected', () => {
    const caret = trackCaret(40);
    tap(caret, 8);
    tap(caret, 5);
    doubleTap(caret, 5, 10);
    expect(caret.insertionPoint()).toBe(40);
  });

  const pause = () => jest.advanceTimersByTime(900);

  test.each([
    ['a double tap', (caret) => doubleTap(caret, 5, 10)],
    ['a long press', (caret) => [pause(), caret.pressed(), caret.selected({ start: 5, end: 10 })]],
    ['the arrow keys', (caret) => [9, 5].map((start) => caret.selected({ start, end: 10 }))],
  ])('is just after a word, if the writer tapped there and then selected it with %s', (name, selectWord) => {
    jest.useFakeTimers();
    const caret = trackCaret(40);
    tap(caret, 10);
    selectWord(caret);
    expect(caret.insertionPoint()).toBe(10);
  });

  test.each([
    ['a double tap', (caret) => doubleTap(caret, 5, 10, 10)],
    ['a drag', (caret) => [caret.pressed(), move(caret, 10), caret.selected({ start: 5, end: 10 })]],
  ])('is not the end of a word where %s began to select it', (name, selectWord) => {
    const caret = trackCaret(40);
    selectWord(caret);
    expect(caret.insertionPoint()).toBe(40);
  });
});

describe('the pen', () => {
  const SONG = 'The night is Cold, my love\nI walk the';

  function open(fields, limit = Infinity) {
    const draft = { body: SONG, ...fields };
    const write = (body) => body.length <= limit && Boolean(Object.assign(draft, { body }));
    return { draft, pen: createPen({ current: () => draft }, write) };
  }

  test('starts where the draft was last edited, or else at its end', () => {
    const starts = [{ caret: 9 }, {}, { caret: 999 }].map((fields) => open(fields).pen.selection().start);
    expect(starts).toEqual([9, SONG.length, SONG.length]);
  });

  test('says where a rhyme and a synonym will go, and puts each there', () => {
    const { draft, pen } = open();
    doubleTap(pen, 13, 19);
    expect(pen.pick()).toEqual({ query: 'cold' });
    expect(pen.describe('synonym')).toEqual({ before: 'The night is', replaced: 'Cold', after: ', my love' });
    expect(pen.describe('perfect')).toEqual({ before: '…my love / I walk the', replaced: '', after: '' });

    pen.put('road', 'near');
    expect(draft.body).toBe(`${SONG} road`);
    pen.undo();
    pen.put('chilly', 'synonym');
    expect([draft.body, pen.selection()]).toEqual([SONG.replace('Cold', 'Chilly'), { start: 19, end: 19 }]);
  });

  test('tries one synonym in place of another, and undoes them in turn', () => {
    const { draft, pen } = open();
    doubleTap(pen, 4, 9);
    for (const word of ['dark', 'evening']) pen.put(word, 'synonym');
    expect(draft.body).toBe(SONG.replace('night', 'evening'));
    pen.undo();
    expect(draft.body).toBe(SONG.replace('night', 'dark'));
    pen.undo();
    expect([draft.body, pen.selection(), pen.canUndo()]).toEqual([SONG, { start: 4, end: 9 }, false]);
  });

  test('takes a tap inside a word as pointing at it', () => {
    const { pen } = open();
    tap(pen, 6);
    expect(pen.pick()).toEqual({ query: 'night' });
    expect([pen.describe('synonym').replaced, pen.describe('near').before]).toEqual(['night', '…my love / I walk the']);
    tap(pen, 0);
    expect(pen.describe('synonym')).toEqual({ before: '', replaced: '', after: 'The night…' });
  });

  test('never undoes what was typed after a word', () => {
    const { draft, pen } = open();
    pen.put('line', 'perfect');
    draft.body += ' alone';
    expect([pen.undo(), draft.body]).toEqual([false, `${SONG} line alone`]);
  });

  test('changes nothing when the word does not fit', () => {
    const { pen } = open({}, SONG.length);
    expect([pen.put('line', 'perfect'), pen.canUndo(), pen.selection().end]).toEqual([false, false, SONG.length]);
  });
});
