import { Parser } from 'htmlparser2';

const COMMENT = /<!--[^]*?(?:-->|$)/g;
const LANGUAGE_HEADING = /^==([^=\n]+)==[ \t\r]*$/m;
// An argument may hold a template of its own, as in |q={{a|UK}}.
const HOMOPHONES_TEMPLATE = /\{\{\s*(?:homophones?|hmp)\s*\|((?:[^{}]|\{\{[^{}]*\}\})*)\}\}/g;
const INNER_TEMPLATE_OR_MODIFIER = /\{\{[^{}]*\}\}|<(?:[^<>]|<<[^<>]*>>)*>/g;
const LINK = /\[\[(?:[^[\]|]*\|)?([^[\]|]*)\]\]/g;

function englishSectionOf(wikitext) {
  // Splitting on a capture gives [lead, language, section, language, section, …].
  const parts = wikitext.replace(COMMENT, '').split(LANGUAGE_HEADING);
  const heading = parts.findIndex((part, index) => index % 2 === 1 && part.trim() === 'English');
  return heading === -1 ? '' : parts[heading + 1];
}

function wordsOfArguments(text) {
  const [language, ...words] = text
    .replace(INNER_TEMPLATE_OR_MODIFIER, '')
    .replace(LINK, '$1')
    .split('|')
    .filter((argument) => !argument.includes('='))
    .map((argument) => argument.trim());
  return language === 'en' ? words.filter(Boolean) : [];
}

/** The English homophones that a page's source lists. */
export const homophonesIn = (wikitext) =>
  [...englishSectionOf(wikitext).matchAll(HOMOPHONES_TEMPLATE)].flatMap(([, text]) => wordsOfArguments(text));

/** The plain text of a definition or example, up to its sub-senses, which also arrive as rows of their own. */
export function plainTextOf(html) {
  let text = '';
  let isCode = false;
  const parser = new Parser({
    onopentagname(name) {
      isCode = name === 'style' || name === 'script';
      if (name === 'br') text += ' ';
    },
    onclosetag() {
      isCode = false;
    },
    ontext(piece) {
      if (!isCode) text += piece;
    },
  });
  parser.end(html.split('<ol')[0]);
  return text.replace(/\s+/g, ' ').trim();
}
