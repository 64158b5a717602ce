const KNOWN_NAMES = ['Error', 'RangeError', 'ReferenceError', 'SyntaxError', 'TypeError', 'URIError'];

// A Hermes frame: "    at search (address at /path/index.android.bundle:1:52817)".
const FRAME = /^ +at ([\w$.?<>]+) \((?:address at )?(.+):(\d+):(\d+)\)$/;

const BUNDLE = 'index.bundle';

/** The lines of a stack below its heading, which repeats the message and so may hold anything. */
function linesBelowMessage({ stack, message }) {
  if (typeof stack !== 'string') return [];
  const heading = typeof message === 'string' ? stack.indexOf(`: ${message}\n`) : -1;
  const below = heading === -1 ? stack : stack.slice(heading + `: ${message}`.length);
  return below.split('\n').slice(1);
}

/**
 * All that a crash report may say of a thrown value: its kind, and each function with its place in the bundle.
 * The message is dropped whole, since a library can put a query, a draft or an address in it.
 */
export function traceOf(thrown) {
  if (!(thrown instanceof Error)) return { name: 'Error', frames: [] };
  const frames = linesBelowMessage(thrown).flatMap((text) => {
    const [, fn, file, line, column] = FRAME.exec(text) ?? [];
    if (!fn || file === 'InternalBytecode.js') return [];
    return [{ fn, file: `${BUNDLE}:${line}:${column}`, line: Number(line), column: Number(column) }];
  });
  return { name: KNOWN_NAMES.includes(thrown.name) ? thrown.name : 'Error', frames };
}

/** A new error that holds the trace and nothing else. */
export function scrubError(thrown) {
  const { name, frames } = traceOf(thrown);
  const error = new Error(name);
  error.stack = [`Error: ${name}`, ...frames.map(({ fn, file }) => `    at ${fn} (address at ${file})`)].join('\n');
  return error;
}
