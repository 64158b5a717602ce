// A query's pronunciations and meanings, which --reading and --sense choose among.
import { foldText } from '../../api/text/clean-query.js';

const readingLabelOf = ({ hint }) => hint ?? 'its only one';
const senseLabelOf = ({ label, partOfSpeech }) => `${label} (${partOfSpeech})`;
const numbered = (choices, labelOf) => choices.map((choice, at) => `${at + 1} ${labelOf(choice)}`);

/** `{ readings, senses }`, each choice as its number and label: "2 ear". */
export const labelsOf = ({ readings, senses }) => ({
  readings: numbered(readings, readingLabelOf),
  senses: numbered(senses, senseLabelOf),
});

/** Capitals count only where they tell two choices apart: COMbat, comBAT. */
function pick(choices, typed, namesOf) {
  const named = (isWanted) => choices.find((choice, at) => [String(at + 1), ...namesOf(choice)].some(isWanted));
  return named((name) => name === typed) ?? named((name) => name?.toLowerCase() === foldText(typed));
}

const refusal = (flag, labels) => ({
  error: labels.length > 0 ? `--${flag} takes one of: ${labels.join(', ')}` : `It has no choice of --${flag}`,
});

/** `{ reading, sense, analysis }` as a search takes them, or an `error` that lists what this query does offer. */
export function choose(engine, query, wanted) {
  let analysis = engine.analyse(query);
  let reading;
  if (wanted.reading !== null) {
    reading = pick(analysis.readings, wanted.reading, ({ hint }) => [hint])?.id;
    if (reading === undefined) return refusal('reading', labelsOf(analysis).readings);
    analysis = engine.analyse(query, { reading });
  }
  if (wanted.sense === null) return { reading, analysis };
  const sense = pick(analysis.senses, wanted.sense, ({ id, label }) => [id, label])?.id;
  return sense === undefined ? refusal('sense', labelsOf(analysis).senses) : { reading, sense, analysis };
}
