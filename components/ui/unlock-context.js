import { createContext } from 'react';

/** What a locked control does when it is pressed. The shell provides it, so that `ui` knows nothing of plans. */
export const UnlockContext = createContext(null);
