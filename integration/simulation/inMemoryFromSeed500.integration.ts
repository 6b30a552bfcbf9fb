import { testSeedRange } from './testSeedRange';

// The 1,000 in-memory runs are in two files, so that Jest runs them on two workers.
testSeedRange(500, 1000);
