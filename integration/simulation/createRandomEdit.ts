import type { Random } from '@/dev/demo/createRandom';
import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { toTimestamp } from '@/lib/dates/timeZone';
import type { EntryFields } from '@/lib/records/types';
import { selectPacks } from '@/store/records/selectors';
import { deleteEntry, saveDose, saveEntries, savePack, saveProfile } from '@/store/records/thunks';
import type { AppThunk } from '@/store/types';

// Few records, so that devices often conflict. The dates span two storage shards.
const DATES = ['2027-01-31', '2027-02-01', '2027-02-02'];
const DUE_AT = Date.parse('2027-02-01T21:00Z');

/** Returns an edit of a random record. `editNumber` makes its value unique where possible. */
export function createRandomEdit(random: Random, editNumber: number): AppThunk {
  const origin = random.isBelow(0.2) ? 'automatic' : 'user';
  const date = random.pickItem(DATES);
  const changes = random.pickItem<Partial<EntryFields>>([
    { note: `Note ${editNumber}` },
    { moods: [`mood_${editNumber}`] },
    { body: [`symptom_${editNumber}`], flow: random.pickItem(['light', 'heavy', null] as const) },
  ]);
  const dose = {
    packId: TEST_PACK_ID,
    dayIndex: random.getInteger(0, 1),
    dueAt: toTimestamp(DUE_AT),
    takenAt: random.isBelow(0.8) ? toTimestamp(DUE_AT + editNumber) : null,
    source: random.pickItem(['manual', 'case'] as const),
  };
  const packChanges = random.pickItem([
    { packsOnHand: editNumber % 100 },
    { refillAlertDaysBefore: editNumber % 60 },
  ]);
  const editPack: AppThunk = (dispatch, getState) => {
    const isStored = TEST_PACK_ID in selectPacks(getState());
    dispatch(savePack(TEST_PACK_ID, isStored ? packChanges : buildPackFields(), origin));
  };

  return random.pickItem([
    saveEntries([{ date, changes }], origin),
    saveEntries([{ date, changes }]),
    saveEntries(
      DATES.map((batchDate) => ({ date: batchDate, changes })),
      origin,
    ),
    deleteEntry(date),
    saveDose(dose, origin),
    editPack,
    saveProfile({ enabledConditions: [`condition_${editNumber}`] }, origin),
  ]);
}
