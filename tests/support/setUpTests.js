import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 66, numRuns: 200 });

afterEach(() => {
  jest.clearAllTimers();
});
