import { PILL_CATALOG } from '@/constants/pillCatalog';

import { createPillType, createRegimenInput, getRegimenErrors } from './pillType';

const customInput = { ...createRegimenInput(null), kind: 'combination' };

function correctProduct(id, changes) {
  const product = PILL_CATALOG.find((candidate) => candidate.id === id);
  return createPillType(product, { ...createRegimenInput(product), ...changes });
}

test('every catalog product keeps its facts when it is not corrected', () => {
  for (const product of PILL_CATALOG) {
    const { isCustom, ...facts } = correctProduct(product.id, {});
    expect(product).toMatchObject(facts);
  }
});

test.each([
  ['uk-cerazette', { activeDays: '35' }, 'desogestrel_only'],
  ['us-natazia', { activeDays: '24', placeboDays: '4' }, 'estradiol_valerate'],
  ['us-slynd', { activeDays: '28', placeboDays: '0' }, 'drospirenone_only'],
  ['us-camila', { activeDays: '24', placeboDays: '4' }, 'drospirenone_only'],
])('%s corrected to %j uses the %s rules', (id, changes, expected) => {
  expect(correctProduct(id, changes).ruleSet).toBe(expected);
});

test.each([
  ['combination', '4', 'combined'],
  ['progestin_only', '0', 'progestin_only'],
  ['progestin_only', '4', 'drospirenone_only'],
])('a custom %s pill with %s placebo days uses the %s rules', (kind, placeboDays, expected) => {
  expect(createPillType(null, { ...customInput, kind, placeboDays }).ruleSet).toBe(expected);
});

test.each([
  ['activeDays', '0'],
  ['activeDays', '366'],
  ['activeDays', '2.5'],
  ['activeDays', '2 1'],
  ['placeboDays', '8'],
  ['placeboDays', ''],
  ['kind', null],
])('%s of %j is an error on that field', (fieldName, value) => {
  const input = { ...customInput, [fieldName]: value };

  expect(Object.keys(getRegimenErrors(input))).toEqual([fieldName]);
  expect(createPillType(null, input)).toBeNull();
});

test.each([
  ['1', '0'],
  ['365', '7'],
])('%s active and %s placebo days are valid', (activeDays, placeboDays) => {
  expect(getRegimenErrors({ ...customInput, activeDays, placeboDays })).toEqual({});
});

test('a custom name loses the characters that the server refuses', () => {
  expect(createPillType(null, { ...customInput, name: 'My\0 pill\uD800' }).name).toBe('My pill');
});
