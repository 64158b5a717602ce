const BLANK = '/blank';

/** Puts `values` (a memory disk's) into the app's IndexedDB, before the app starts. */
export async function seedStorage(page, values) {
  await page.route(`**${BLANK}`, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(BLANK);
  await page.unrouteAll();
  await page.evaluate(
    (entries) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('rhyme-search', 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('values', 'readwrite');
          for (const [key, text] of entries) transaction.objectStore('values').put(text, key);
          transaction.oncomplete = () => resolve(opening.result.close());
          transaction.onabort = () => reject(transaction.error);
        };
      }),
    Object.entries(values),
  );
}

/** Everything in the app's IndexedDB outside its caches, as one text. */
export const readStorage = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('rhyme-search', 1).onsuccess = ({ target: { result: database } }) => {
          const store = database.transaction('values').objectStore('values');
          const [keys, values] = [store.getAllKeys(), store.getAll()];
          values.onsuccess = () => {
            database.close();
            resolve(values.result.filter((_, index) => !keys.result[index].startsWith('cache/')).join('\n'));
          };
        };
      }),
  );
