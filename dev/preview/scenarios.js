import { createCrowdedHistory } from '../histories/createCrowdedHistory';
import { createLongHistory } from '../histories/createLongHistory';
import { createSampleSeason } from '../histories/createSampleSeason';
import { createUnbrokenHistory } from '../histories/createUnbrokenHistory';
import { createWeeklyHistory } from '../histories/createWeeklyHistory';

export const DEFAULT_SCENARIO = 'sample';

/** Each `?scenario=` value has its own database, which `createRecords({ today })` seeds once. */
export const SCENARIOS = {
  sample: { label: 'Sample season', createRecords: createSampleSeason },
  empty: { label: 'Fresh install', createRecords: () => ({}) },
  crowded: { label: 'Crowded', createRecords: createCrowdedHistory },
  'one-year': {
    label: '1 year',
    createRecords: ({ today }) => createLongHistory({ today, yearCount: 1 }),
  },
  'ten-years': {
    label: '10 years',
    createRecords: ({ today }) => createLongHistory({ today, yearCount: 10 }),
  },
  weekly: { label: '40 weekly sessions', createRecords: createWeeklyHistory },
  unbroken: { label: '10-year streak', createRecords: createUnbrokenHistory },
};
