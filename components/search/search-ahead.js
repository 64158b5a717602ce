import { useEffect } from 'react';
import { cleanQuery } from '../../api/text/clean-query.js';
import { afterPaint } from '../ui/use-after-paint';
import { useEngine } from '../data/use-engine';
import { prepareGroups } from './use-groups';
import { useSearchOptions } from './use-search-options';

/** Searches the lexicon for `text` between keystrokes, so that submitting only has to draw. Nothing is sent or saved. */
export function SearchAhead({ text }) {
  const { engine } = useEngine();
  const { options } = useSearchOptions();
  useEffect(() => {
    const { query } = cleanQuery(text);
    return engine && query ? afterPaint(() => prepareGroups(engine, query, options)) : undefined;
  }, [engine, text, options]);
  return null;
}
