import { readdirSync, readFileSync } from 'node:fs';
import { chooseLanguage, RESOURCES } from '../../../components/i18n/languages';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}${prefix ? '.' : ':'}`),
  );

const placeholdersByKey = (language) =>
  Object.fromEntries(flatten(RESOURCES[language]).map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]));

test.each(['de', 'fr', 'nl'])('%s has the same keys and placeholders as English', (language) => {
  expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
});

test('every key that a component names is defined', () => {
  const keys = new Set(flatten(RESOURCES.en).map(([key]) => key.replace(/_(one|other)$/, '')));
  const files = readdirSync('components', { recursive: true }).filter((name) => name.endsWith('.js'));
  const used = files.flatMap((name) => {
    const source = readFileSync(`components/${name}`, 'utf8');
    if (/useTranslation\(\w/.test(source)) return []; // Its namespace is a prop.
    const namespace = source.match(/useTranslation\('(\w+)'\)/)?.[1] ?? 'common';
    return [...source.matchAll(/\bt\('([\w.:]+)'/g)].map(([, key]) =>
      key.includes(':') ? key : `${namespace}:${key}`,
    );
  });
  expect(used.length).toBeGreaterThan(100);
  expect(used.filter((key) => !keys.has(key))).toEqual([]);
});

test('the first system language that the app speaks is used until one is chosen', () => {
  const system = [{ languageCode: 'fy' }, { languageCode: 'nl' }, { languageCode: 'en' }];
  expect(chooseLanguage(null, system)).toBe('nl');
  expect(chooseLanguage('fr', system)).toBe('fr');
  expect(chooseLanguage(null, [{ languageCode: 'ja' }])).toBe('en');
});
