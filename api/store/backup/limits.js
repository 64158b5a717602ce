// What one backup file may be. Export and import go by the same limits, so whatever is exported can be imported.

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** More records than this failing their checks make a file damaged. */
export const MAX_SKIPPED = 10_000;

// JSON.parse takes memory by the value and not by the byte. Real records fill 50 MB with fewer values than this.
const MAX_VALUES = 5_000_000;
const MAX_NESTED_VALUES = 1_500_000;
const MAX_DEPTH = 16;
const MAX_FIELDS = 64;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\,:[]{}'].map(
  (mark) => mark.charCodeAt(0),
);

/** Whether JSON text is shallow and sparse enough to parse in reasonable time and memory. */
export function isSafeToParse(text) {
  // For each list or object that is open, how many fields it has had.
  const open = [];
  let values = 0;
  let nestedValues = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === QUOTE) isInString = !isInString;
    else if (isInString) index += Number(code === BACKSLASH);
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) open.pop();
    else if (code === COMMA && ++values > MAX_VALUES) return false;
    else if (code === COLON && (open.length === 0 || ++open[open.length - 1] > MAX_FIELDS)) return false;
    else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      if (open.push(0) > MAX_DEPTH || ++nestedValues > MAX_NESTED_VALUES) return false;
    }
  }
  return true;
}

// A character is three bytes at most, and opens one value at most, so a short text needs no measuring.
export const fitsOneFile = (text) =>
  text.length <= MAX_NESTED_VALUES ||
  (new TextEncoder().encode(text).length <= MAX_BACKUP_BYTES && isSafeToParse(text));
