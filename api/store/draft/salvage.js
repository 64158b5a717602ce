import { fitsLimit } from './draft.js';
import { withPlainBreaks } from './lines.js';

const ESCAPE = /\\(?:u[\da-f]{4}|["\\/bfnrt])/g;

// A field runs to the start of the next, so neither a stray quotation mark nor a missing end loses any of it.
function fieldOf(stored, name) {
  const [, escaped] = new RegExp(`"${name}":"([^]*?)(?:"(?:,"\\w+":|\\}+\\]?$)|$)`).exec(stored) ?? [];
  return escaped?.replace(ESCAPE, (escape) => JSON.parse(`"${escape}"`));
}

/** The `{ title, body }` that can be read from a damaged stored draft. If no body is to be found, all of it is the body. */
export function salvageText(stored) {
  const title = fieldOf(stored, 'title') ?? '';
  const body = fieldOf(stored, 'body');
  if (body === undefined || !fitsLimit('title', title)) return { title: '', body: withPlainBreaks(stored) };
  return { title, body: withPlainBreaks(body) };
}
