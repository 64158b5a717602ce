import { expect, test } from './support/fixtures.js';

const LOOKED_UP = ['light', 'night', 'rain', 'heart'];
const PRIVATE_TEXT = /unsent|darkness|secret|lantern|weary/i;
const APP_FILE = /^\/($|_expo\/|assets\/|favicon\.ico$)/;

test.use({ plan: 'pro' });

/** The word in a provider's address: one of its query parameters or, with none, the end of its path. */
function wordIn({ url }) {
  const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
  const names = ['rel_rhy', 'rel_nry', 'rel_syn', 'rel_hom', 'sl', 'word', 'page'];
  const fromPath = pathname.match(/([^/]+?)(-us\.\w+)?$/)[1];
  return names.map((name) => searchParams.get(name)).find(Boolean) ?? fromPath;
}

test('a full tour sends only looked-up words, and only to sources that are on', async ({
  app,
  page,
  context,
  standIn,
}) => {
  const sent = [];
  context.on('request', (request) => sent.push(request));
  const wordsSent = () => [...new Set(standIn.requests.map(wordIn))];
  const expectSent = (count) => expect.poll(wordsSent).toEqual(LOOKED_UP.slice(0, count));

  await page.goto('/');
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'RhymeBrain.com' }).click();
  await app.openTab('Search');
  await app.field.pressSequentially('unsent');
  await app.search('light');
  await expectSent(1);

  await app.result('night').click();
  await app.button('Listen').click();
  await app.button('Add to favourites').click();
  await app.button('Copy').click();
  await app.button('Close').click();
  await expectSent(2);

  await app.button('Filters').click();
  await page.getByRole('textbox', { name: 'A subject' }).fill('darkness');
  await page.getByRole('switch', { name: 'Common words only' }).click();
  await app.button('Done').click();
  await app.search('rain');
  await expectSent(3);

  for (const tab of ['History', 'Favourites']) {
    await app.openTab(tab);
    await page.getByRole('textbox', { name: /^Find/ }).last().fill('secret');
  }

  await app.openTab('Workspace');
  await app.button('New draft').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Secret song');
  const body = page.getByRole('textbox', { name: 'Text' });
  await body.pressSequentially('A lantern for a weary heart\n');
  await body.press('ArrowUp');
  await body.press('ControlOrMeta+End');
  await app.button('Pin draft').click();
  expect(wordsSent()).toEqual(LOOKED_UP.slice(0, 3));
  await app.button('Find rhymes').click();
  await expectSent(4);
  await app.button('Back').click();

  await app.openTab('Settings');
  await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: /^Export/ }).click()]);
  for (const screen of ['Your plan', 'About, privacy and credits']) {
    await app.button(screen).click();
    await app.button('Back').click();
  }

  expect(wordsSent()).toEqual(LOOKED_UP);
  expect(new Set(standIn.requests.map(({ sourceId }) => sourceId))).toEqual(
    new Set(['datamuse', 'wiktionary', 'freedictionary', 'dictionaryapi']),
  );
  for (const { method, url, headers, body: content } of standIn.requests) {
    expect({ method, content, cookie: headers.cookie }).toEqual({ method: 'GET', content: '' });
    expect(url + JSON.stringify(headers)).not.toMatch(PRIVATE_TEXT);
  }
  const elsewhere = sent
    .map((request) => new URL(request.url()))
    .filter(({ protocol }) => !['data:', 'blob:'].includes(protocol))
    .filter(
      ({ origin, pathname }) =>
        origin !== standIn.origin || !(APP_FILE.test(pathname) || pathname.startsWith('/stand-in/')),
    );
  expect(elsewhere.map(String)).toEqual([]);
});

test('with every source off, nothing is sent and no failure is reported', async ({ app, page, standIn }) => {
  await page.goto('/settings');
  for (const name of ['Datamuse', 'RhymeBrain.com', 'Wiktionary', 'FreeDictionaryAPI.com', 'dictionaryapi.dev']) {
    await page.getByRole('switch', { name, exact: true }).click();
  }
  await app.openTab('Search');
  await app.button('Filters').click();
  await page.getByRole('switch', { name: 'Only words with definitions' }).click();
  await app.button('Done').click();
  await app.search('light');
  await expect(page.getByRole('alert').filter({ hasNotText: /^\? marks a word/ })).toHaveCount(0);
  await app.result('night').click();
  await expect(page.getByTestId('definition').first()).toBeVisible();
  await app.button('Listen').click();
  await app.button('Close').click();
  await expect(app.sheet).toBeHidden();
  expect(standIn.requests).toEqual([]);
});
