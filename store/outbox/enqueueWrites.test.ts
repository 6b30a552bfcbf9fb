import { enqueueWrites } from './enqueueWrites';

test('records of two tables that share an id do not coalesce', () => {
  const writes = ['packs', 'entries'].map((table) => ({
    id: `${table}-item`,
    op: 'upsert',
    table,
    payload: { id: 'shared-id' },
  }));

  expect(enqueueWrites([], writes, []).map(({ table }) => table)).toEqual(['packs', 'entries']);
});
