import { isArticle, isLeaningWord } from '../sound/phrases.js';

const isUnstressed = (word, at) => (at === 0 ? isArticle(word) : isLeaningWord(word));

/** A phrase's row, read from its words' rows as it is asked for. A phrase is as common as its rarest word. */
export class PhraseRow {
  constructor(rows, isExplicit) {
    this.rows = rows;
    this.word = rows.map((row) => row.word).join(' ');
    this.variant = 0;
    this.kind = undefined;
    this.isExplicit = isExplicit;
  }
  get display() {
    return this.rows.some((row) => row.display) ? this.rows.map((row) => row.display ?? row.word).join(' ') : undefined;
  }
  get syllables() {
    return this.rows.reduce((sum, row) => sum + (row.syllables ?? 0), 0) || undefined;
  }
  get stress() {
    return this.rows.map((row, at) => (isUnstressed(row.word, at) ? '0' : row.stress)).join('') || undefined;
  }
  get frequency() {
    return this.rows.reduce((least, row) => Math.min(least, row.frequency), Infinity) || undefined;
  }
  get isCommon() {
    return this.rows.every((row) => row.isCommon);
  }
}
