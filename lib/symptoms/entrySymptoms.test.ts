import { listEntrySymptoms } from './entrySymptoms';

test('lists a code stored in both fields once, with its intensity', () => {
  const fields = {
    body: ['nausea', 'cramps'],
    conditionSymptoms: [{ code: 'nausea', intensity: 2 }],
  };
  expect(listEntrySymptoms(fields)).toEqual([
    { code: 'nausea', intensity: 2 },
    { code: 'cramps', intensity: null },
  ]);
});
