import { buildEntry } from '@/dev/testing/buildEntry';

import {
  setSymptomIntensity,
  toggleBodySymptom,
  toggleConditionSymptom,
  toggleFlow,
  toggleLibido,
  toggleMood,
  toggleSexActivity,
} from './entryEdits';

const DATE = '2027-02-10';

test('another flow replaces the logged one', () => {
  expect(toggleFlow(buildEntry(DATE, { flow: 'light' }), 'heavy')).toEqual({ flow: 'heavy' });
});

test('the logged flow toggles to unlogged', () => {
  expect(toggleFlow(buildEntry(DATE, { flow: 'none' }), 'none')).toEqual({ flow: null });
});

test('toggling a mood keeps unknown codes', () => {
  expect(toggleMood(buildEntry(DATE, { moods: ['wistful', 'sad'] }), 'sad')).toEqual({
    moods: ['wistful'],
  });
});

test('a body symptom is stored without an intensity', () => {
  expect(toggleBodySymptom(buildEntry(DATE), 'nausea')).toEqual({ body: ['nausea'] });
});

test('a condition symptom starts as mild', () => {
  expect(toggleConditionSymptom(buildEntry(DATE), 'nausea')).toEqual({
    conditionSymptoms: [{ code: 'nausea', intensity: 1 }],
  });
});

test.each([
  ['body', toggleBodySymptom],
  ['condition', toggleConditionSymptom],
])('a %s toggle removes a shared symptom from both fields', (_name, toggleSymptom) => {
  const entry = buildEntry(DATE, {
    body: ['nausea', 'cramps'],
    conditionSymptoms: [{ code: 'nausea', intensity: 2 }],
  });
  expect(toggleSymptom(entry, 'nausea')).toEqual({ body: ['cramps'], conditionSymptoms: [] });
});

test('a new intensity replaces the previous one', () => {
  const entry = buildEntry(DATE, { conditionSymptoms: [{ code: 'aura', intensity: 1 }] });
  expect(setSymptomIntensity(entry, 'aura', 3)).toEqual({
    conditionSymptoms: [{ code: 'aura', intensity: 3 }],
  });
});

test('libido is logged without an activity', () => {
  expect(toggleLibido(buildEntry(DATE), 3)).toEqual({ sex: { activity: null, libido: 3 } });
});

test('clearing the activity keeps the libido', () => {
  const entry = buildEntry(DATE, { sex: { activity: 'protected', libido: 2 } });
  expect(toggleSexActivity(entry, 'protected')).toEqual({ sex: { activity: null, libido: 2 } });
});

test('clearing the only value clears the sex log', () => {
  const entry = buildEntry(DATE, { sex: { activity: null, libido: 2 } });
  expect(toggleLibido(entry, 2)).toEqual({ sex: null });
});
