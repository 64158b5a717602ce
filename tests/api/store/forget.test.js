import { confirmEntitlement, NO_ENTITLEMENT } from '../../../api/store/entitlement.js';
import { forgetAllSearches, forgetSearch } from '../../../api/store/forget.js';
import { lockPickedImage, selectPickedImageUri } from '../../../api/store/pictures.js';
import { selectIsLoaded } from '../../../api/store/status.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { closeApps, launch, open, restart } from '../../support/saved-work.js';

const PHOTO = 'data:image/jpeg;base64,/9j/2Q==';

const everythingOn = (disk) => JSON.stringify(disk.values);

afterEach(() => {
  closeApps();
  jest.useRealTimers();
});

test('a forgotten search leaves both caches, and forgetting all leaves no damaged entry either', async () => {
  const app = await launch(createMemoryDisk({ 'history/1': '[1,"snow",[' }));
  for (const word of ['rain', 'hail']) {
    await app.caches.replies.set(`datamuse:${word}`, {});
    await app.caches.definitions.set(`text:${word}`, {});
  }
  await app.dispatch(forgetSearch('rain'));
  expect(everythingOn(app.disk).match(/rain|hail|snow/g)).toEqual(['snow', 'hail', 'hail']);
  await app.dispatch(forgetAllSearches());
  expect(everythingOn(app.disk)).not.toMatch(/hail|snow/);
});

test('the picked photo goes with an expiry that is found before it has been read', async () => {
  const pro = await launch();
  pro.dispatch(lockPickedImage(PHOTO));
  await pro.persistence.save();

  const app = open(pro.disk);
  await new Promise((resolve) => app.subscribe(() => app.select(selectIsLoaded) && resolve()));
  expect(app.select(selectPickedImageUri)).toBeUndefined();
  app.dispatch(confirmEntitlement(NO_ENTITLEMENT, 'test'));
  await app.loading;
  await app.persistence.save();
  expect(everythingOn(app.disk)).not.toContain(PHOTO);
});

test('a tab that is still on Free leaves a photo that was picked since', async () => {
  jest.useFakeTimers();
  const free = await launch(undefined, { plan: 'free' });
  jest.advanceTimersByTime(1000);
  const pro = await launch(free.disk);
  pro.dispatch(lockPickedImage(PHOTO));
  await jest.advanceTimersByTimeAsync(100);
  expect([free, await restart(pro)].map((tab) => tab.select(selectPickedImageUri))).toEqual([PHOTO, PHOTO]);
});
