// Licence files are wrapped at 60 to 80 columns, so a line shorter than this was ended on purpose.
const SHORTEST_WRAPPED_LINE = 50;

const RULE = /^[-=*_]{4,}$/;
const STARTS_ITEM = /^([-*] |\d+[.)] |Copyright (\(|©|\d)|[A-Z][a-z]+: )/;

/** Joins the lines of hard-wrapped text, so that a narrow screen can wrap it afresh. Paragraphs and lists stay. */
export function reflow(text) {
  const lines = text.split('\n').map((line) => (RULE.test(line.trim()) ? '' : line.trimEnd()));
  const pieces = lines.map((line, index) => {
    const words = line.trim();
    const isContinued = words && lines[index - 1]?.length >= SHORTEST_WRAPPED_LINE && !STARTS_ITEM.test(words);
    return (isContinued ? ' ' : '\n') + words;
  });
  return pieces
    .join('')
    .replace(/ {2,}/g, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
