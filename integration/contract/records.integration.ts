import { buildEntry } from '@/dev/testing/buildEntry';
import { buildPack, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';
import { getDoseId } from '@/lib/records/ids';
import { PACK_FIELD_GROUPS } from '@/lib/records/tables';
import type { DoseSource, Entry } from '@/lib/records/types';
import type { ApiClient } from '@/services/api/createApiClient';
import type { components } from '@/services/api/generated/schema';
import type { ClientResult } from '@/services/api/sendRequest';

import { describeEachServer, PAGE_SIZE } from '../support/describeEachServer';
import { registerClient } from '../support/registerClient';

type Schemas = components['schemas'];

const DATE = '2027-02-10';
const EARLIER = '2027-02-10T08:00:00.000Z';
const LATER = '2027-02-10T18:00:00.000Z';
const ENTRY = buildEntry(DATE, { note: 'Noon 🌸', moods: ['calm'] });
const ENTRY_PARAMS = { path: { id: ENTRY.id } };

function buildEntries(entryCount: number, note = 'Note'): Entry[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildEntry(`${1900 + index}-01-01`, { note }),
  );
}

describeEachServer((getTransport) => {
  let api: ApiClient;
  beforeEach(async () => {
    api = await registerClient(getTransport());
  });

  const putEntry = (changes: Partial<Entry> = {}): Promise<ClientResult<Schemas['Entry']>> =>
    api.PUT('/entries/{id}', { params: ENTRY_PARAMS, body: { ...ENTRY, ...changes } });
  const getChanges = async (since = 0): Promise<Schemas['ChangesPage'] | undefined> =>
    (await api.GET('/changes', { params: { query: { since } } })).data;

  test('an entry is returned as it was sent', async () => {
    expect((await putEntry()).data).toEqual(ENTRY);
  });

  test('a pack is returned as it was sent', async () => {
    const timestamps = Object.keys(PACK_FIELD_GROUPS).map((name) => [name, LATER]);
    const body = {
      ...buildPack(),
      updatedAt: LATER,
      fieldUpdatedAt: Object.fromEntries(timestamps),
    };
    const { data } = await api.PUT('/packs/{id}', { params: { path: { id: body.id } }, body });
    expect(data).toEqual(body);
  });

  test('a request writes only the fields in fieldUpdatedAt', async () => {
    await putEntry();
    const { data } = await putEntry({ note: 'New', moods: [], fieldUpdatedAt: { note: LATER } });
    expect(data).toMatchObject({ note: 'New', moods: ['calm'] });
  });

  test('without fieldUpdatedAt every field takes updatedAt', async () => {
    await putEntry();
    const { data } = await putEntry({ moods: [], updatedAt: LATER, fieldUpdatedAt: undefined });
    expect(data).toMatchObject({ moods: [], fieldUpdatedAt: { moods: LATER, flow: LATER } });
  });

  test.each([
    ['an earlier', EARLIER],
    ['an equal', ENTRY.updatedAt],
  ])('a field with %s timestamp loses', async (_description, timestamp) => {
    await putEntry();
    const { data } = await putEntry({ note: 'Other', fieldUpdatedAt: { note: timestamp } });
    expect(data?.note).toBe(ENTRY.note);
  });

  test('takenAt and source merge as one field', async () => {
    const params = { path: { id: getDoseId(TEST_PACK_ID, 0) } };
    const putDose = (
      takenAt: string,
      source: DoseSource,
    ): Promise<ClientResult<Schemas['Dose']>> => {
      const fields = { packId: TEST_PACK_ID, dayIndex: 0, dueAt: EARLIER, takenAt, source };
      const body = { ...fields, updatedAt: takenAt, fieldUpdatedAt: { takenAt } };
      return api.PUT('/doses/{id}', { params, body });
    };
    await putDose(EARLIER, 'manual');
    expect((await putDose(LATER, 'case')).data).toMatchObject({ takenAt: LATER, source: 'case' });
  });

  test('a profile write keeps the fields that it does not stamp', async () => {
    const fields = { homeTimeZone: 'Asia/Tokyo', travelMode: 'home' } as const;
    const body = { ...fields, updatedAt: LATER, fieldUpdatedAt: { travelMode: LATER } };
    const { data } = await api.PUT('/profile', { body });
    expect(data).toMatchObject({ homeTimeZone: 'UTC', travelMode: 'home' });
  });

  test('a delete keeps a field that was written after it', async () => {
    await putEntry({ fieldUpdatedAt: { note: LATER, moods: EARLIER } });
    const params = { ...ENTRY_PARAMS, query: { updatedAt: ENTRY.updatedAt } };
    const { data } = await api.DELETE('/entries/{id}', { params });
    expect(data).toMatchObject({ note: ENTRY.note, moods: [] });
  });

  test('deleting an unknown entry creates a tombstone that beats an earlier write', async () => {
    const params = { ...ENTRY_PARAMS, query: { updatedAt: LATER, date: DATE } };
    await api.DELETE('/entries/{id}', { params });
    expect((await putEntry()).data).toMatchObject(EMPTY_ENTRY_FIELDS);
  });

  test.each([
    ['note', { note: 'x'.repeat(2001) }],
    ['date', { date: '2027-02-30' }],
    ['conditionSymptoms.0.intensity', { conditionSymptoms: [{ code: 'aura', intensity: 4 }] }],
  ])('an invalid %s gets 422 with its name', async (field, changes) => {
    const { error, response } = await putEntry(changes as Partial<Entry>);
    expect([response.status, error?.fieldErrors?.[0]?.field]).toEqual([422, field]);
  });

  test('a note is limited in code points, not UTF-16 units', async () => {
    expect((await putEntry({ note: '🌸'.repeat(2000) })).response.status).toBe(200);
  });

  test('an invalid entry in a batch fails alone', async () => {
    const entries = [buildEntry('2027-02-09', { note: 'NUL \0' }), ENTRY];
    const { data } = await api.POST('/entries/batch', { body: { entries } });
    expect(data?.results).toMatchObject([
      { status: 422, entry: null, error: { fieldErrors: [{ field: 'note' }] } },
      { status: 200, entry: ENTRY, error: null },
    ]);
  });

  test('an oversized batch gets 413', async () => {
    const body = { entries: buildEntries(300, 'x'.repeat(2000)) };
    expect((await api.POST('/entries/batch', { body })).response.status).toBe(413);
  });

  test('the first page of a new account has a profile without timestamps', async () => {
    const page = await getChanges();
    expect(page).toMatchObject({ entries: [], cursor: 0, hasMore: false });
    expect(page?.profile?.fieldUpdatedAt).toEqual({});
  });

  test('pages return every entry once', async () => {
    const entries = buildEntries(PAGE_SIZE + 2);
    await api.POST('/entries/batch', { body: { entries } });
    const firstPage = await getChanges();
    const lastPage = await getChanges(firstPage?.cursor);
    expect([firstPage?.hasMore, lastPage?.hasMore]).toEqual([true, false]);
    expect([firstPage?.entries, lastPage?.entries].flat()).toEqual(entries);
  });

  test('a repeated request adds no change', async () => {
    await putEntry();
    const firstPage = await getChanges();
    await putEntry();
    expect(await getChanges(firstPage?.cursor)).toMatchObject({ profile: null, entries: [] });
  });

  test('records are kept out of the phone’s unencrypted HTTP cache', async () => {
    const { response } = await api.GET('/changes');
    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  test('another account sees none of the records', async () => {
    await putEntry();
    const otherApi = await registerClient(getTransport());
    expect((await otherApi.GET('/changes')).data?.entries).toEqual([]);
  });
});
