import { z } from 'zod';

import { defineCollection } from './define-collection.js';
import { entitlementConfirmed, proExpired } from './entitlement.js';
import { settingsChanged } from './settings.js';
import { timeSchema } from './stamp.js';

export const PICKED_IMAGE_ID = 'picked:background';

/** The app's own copy of a background picked from the writer's photos. The original stays theirs, so no backup has it. */
export const pictures = defineCollection({
  name: 'pictures',
  schema: z.object({ id: z.literal(PICKED_IMAGE_ID), uri: z.string().startsWith('data:image/'), pickedAt: timeSchema }),
  timeOf: (picture) => picture.pickedAt,
  changesFor: (action) => (proExpired.match(action) ? { remove: [PICKED_IMAGE_ID] } : undefined),
});

export const selectPickedImageUri = (state) => pictures.selectById(state, PICKED_IMAGE_ID)?.uri;

/** An expiry that is found at launch comes before the picture has been read, so the picture goes when it is. */
export const dropPictureAfterPro = (store) => (next) => {
  let answer;
  return (action) => {
    const result = next(action);
    if (entitlementConfirmed.match(action)) answer = action.payload;
    const picture = answer?.tier === 'free' && pictures.selectById(store.getState(), PICKED_IMAGE_ID);
    // A tab that has yet to hear of a purchase must not delete what was picked since.
    if (picture && picture.pickedAt <= answer.checkedAt) store.dispatch(pictures.changed({ remove: [picture.id] }));
    return result;
  };
};

export const lockPickedImage = (uri) => (dispatch) => {
  dispatch(pictures.changed({ put: [{ id: PICKED_IMAGE_ID, uri, pickedAt: new Date().toISOString() }] }));
  dispatch(settingsChanged({ backgroundMode: 'static', staticImageId: PICKED_IMAGE_ID }));
};
