import { PILL_CATALOG } from '@/constants/pillCatalog';

import { searchCatalog } from './searchCatalog';

const searchNames = (query, regionCode = 'US') =>
  searchCatalog(query, regionCode).map((product) => product.name);

test('every product has its own id', () => {
  expect(new Set(PILL_CATALOG.map((product) => product.id)).size).toBe(249);
});

test('products that share a name differ in pack structure', () => {
  const labels = PILL_CATALOG.map(({ name, packStructure }) => `${name} ${packStructure}`);

  expect(new Set(labels).size).toBe(PILL_CATALOG.length);
});

test.each([
  ['yAz', 'Yaz'],
  ['tri sprintec', 'Tri-Sprintec'],
  ['junel fe 24', 'Junel Fe 24 1/20'],
  ['DROSPIRENONE', 'Slynd'],
  ['norethisterone', 'Noriday'],
  ['1/20', 'Taytulla'],
  ['1 / 20', 'Larin 1/20'],
  ['24/4', 'Yaz'],
  ['21/7', 'Microgynon 30'],
  ['28', 'Sprintec'],
  ['28 day', 'Camila'],
  ['mini pill', 'Opill'],
  ['progestin-only', 'Cerazette'],
])('"%s" finds %s', (query, expectedName) => {
  expect(searchNames(query)).toContain(expectedName);
});

test('"1/20" does not find a 0.1/20 pill', () => {
  expect(searchNames('1/20')).not.toContain('Aviane');
});

test('"28" does not find a pack of 21 tablets', () => {
  expect(searchNames('28')).not.toContain('Junel 1/20 (21-day)');
});

test('a name that starts with the query comes before other matches', () => {
  expect(searchNames('sprintec')[0]).toBe('Sprintec');
});

test.each([
  ['US', 'US'],
  ['GB', 'UK'],
])('a device in %s lists %s products first', (regionCode, expectedRegion) => {
  expect(searchCatalog('desogestrel', regionCode)[0].region).toBe(expectedRegion);
});

test('an empty query lists the whole catalog', () => {
  expect(searchNames('  ')).toHaveLength(PILL_CATALOG.length);
});
