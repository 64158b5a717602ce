import once from 'lodash/once.js';

import { createSqliteStorage } from './sqlite-storage.js';

/** A phone has one connection to its database, and so one storage, whoever asks. */
export const createDeviceStorage = once(createSqliteStorage);
