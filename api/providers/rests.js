const MINUTE = 60_000;
const USUAL_REST = { rateLimited: 5 * MINUTE, refused: 60 * MINUTE, needsKey: 60 * MINUTE };
const LONGEST_REST = 24 * 60 * MINUTE;

const rests = new Map();
const listeners = new Set();

const announce = () => listeners.forEach((listener) => listener());

/** Retry-After holds either seconds or a date. Anything else gives NaN. */
const waitAskedBy = (retryAfter) =>
  /^\d+(\.\d+)?$/.test(retryAfter) ? retryAfter * 1000 : Date.parse(retryAfter) - Date.now();

export function startRest(sourceId, kind, retryAfter) {
  const asked = waitAskedBy(retryAfter);
  rests.set(sourceId, { kind, until: Date.now() + (asked >= 0 ? Math.min(asked, LONGEST_REST) : USUAL_REST[kind]) });
  announce();
}

/** The kind of failure that a service is resting after, or null when it may be asked. */
export function restOf(sourceId) {
  const rest = rests.get(sourceId);
  return rest && Date.now() < rest.until ? rest.kind : null;
}

export function endRests() {
  rests.clear();
  announce();
}

export function subscribeToRests(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
