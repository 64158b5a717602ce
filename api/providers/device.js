import { RESULT_TYPES } from '../words/result-types.js';
import { DEVICE_SOURCE_ID } from './sources.js';

/**
 * The lexicon as a provider. It answers at once rather than with a promise, and takes `engine.find`'s options,
 * since it has thousands of rows to choose from where a service sends a fixed list.
 */
export const createDeviceProvider = (engine, findOptions) => ({
  id: DEVICE_SOURCE_ID,
  types: RESULT_TYPES,
  fetchType: (query, type) => engine.find(query, type, findOptions),
});
