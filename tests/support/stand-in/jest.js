// Gives a test file its own stand-in, and points every provider at it.
import { endRests } from '../../../api/providers/rests.js';
import { startStandIn } from './index.js';

/** Filled in before the file's first test, and reset before each. */
export const standIn = {};

beforeAll(async () => {
  Object.assign(standIn, await startStandIn());
  Object.assign(process.env, standIn.env);
});

beforeEach(() => {
  standIn.reset();
  endRests();
});

afterAll(() => standIn.close());
