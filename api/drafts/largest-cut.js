import { isBlank } from '../store/draft/draft.js';

const sizeOf = ({ title, body }) => title.length + body.length;

/**
 * Remembers the version of a draft from before the run of deletions that took most from it. That is what a writer
 * wants back after emptying it, whether at one stroke, key by key, or by typing over a selection and deleting that.
 */
export function trackLargestCut() {
  let runStart;
  let largest = { size: 0 };
  return {
    edited(before, after) {
      runStart = sizeOf(after) < sizeOf(before) || isBlank(after) ? (runStart ?? before) : undefined;
      const size = runStart && !isBlank(runStart) ? Math.max(1, sizeOf(runStart) - sizeOf(after)) : 0;
      if (size > 0 && size >= largest.size) largest = { size, version: runStart };
    },
    versionBefore: () => largest.version,
  };
}
