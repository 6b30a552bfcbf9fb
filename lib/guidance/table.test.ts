import { BUNDLED_GUIDANCE_TABLE as bundled, isTableUpgrade } from './table';
import { guidanceTableSchema } from './tableSchema';

const newer = { ...bundled, version: bundled.version + 1 };

function changeRules(name, changes) {
  return {
    ...newer,
    ruleSets: { ...newer.ruleSets, [name]: { ...newer.ruleSets[name], ...changes } },
  };
}

test('the bundled table is valid', () => {
  expect(() => guidanceTableSchema.validateSync(bundled)).not.toThrow();
});

test.each([
  ['a newer table', newer],
  ['a longer backup', changeRules('combined', { backupDays: 9 })],
  ['a field from a later release', { ...newer, addedField: true }],
])('accepts %s', (_, table) => {
  expect(isTableUpgrade(table, bundled)).toBe(true);
});

test.each([
  ['the same version', bundled],
  ['no body', undefined],
  ['an HTML page', '<html></html>'],
  ['a number sent as text', changeRules('combined', { backupDays: '7' })],
  ['a missing rule set', { ...newer, ruleSets: { combined: newer.ruleSets.combined } }],
  ['a template without its placeholder', { ...newer, text: { ...newer.text, takeNextPill: 'Go' } }],
  ['a missing template', { ...newer, text: { ...newer.text, takeNextPill: undefined } }],
  ['a longer threshold', changeRules('desogestrel_only', { missThresholdHours: 12 })],
  ['a threshold too short to step', changeRules('progestin_only', { missThresholdHours: 2 })],
  ['a shorter backup', changeRules('combined', { backupDays: 6 })],
  ['backup only from three misses', changeRules('combined', { backupFromMissedCount: 3 })],
  ['no extended backup', changeRules('drospirenone_only', { extendedBackup: null })],
  ['a shorter last week', { ...newer, lastActiveWeekDays: 3 }],
])('rejects %s', (_, table) => {
  expect(isTableUpgrade(table, bundled)).toBe(false);
});
