import * as fc from 'fast-check';

import { NOW } from '../records';
import { setTimeZone } from './timeZone';

fc.configureGlobal({ seed: 20270110, numRuns: 200 });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  setTimeZone('UTC');
});
