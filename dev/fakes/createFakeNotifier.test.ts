import { createFakeClock } from './createFakeClock';
import { createFakeNotifier } from './createFakeNotifier';

const NOW = Date.parse('2027-02-01T12:00Z');
const DETAILS = { kind: 'reminder', title: 'Title', dose: null };

let clock, notifier;

function scheduleAt(id, fireAt) {
  return notifier.schedule(id, fireAt, 'Text', DETAILS);
}

beforeEach(() => {
  clock = createFakeClock(NOW, 'UTC');
  notifier = createFakeNotifier(clock);
});

test('rejects a fireAt that is not in the future', async () => {
  await expect(scheduleAt('first', NOW)).rejects.toThrow('fireAt must be after');
});

test('rejects a 51st pending notification', async () => {
  for (let index = 0; index < 50; index++) await scheduleAt(`id-${index}`, NOW + 1);

  await expect(scheduleAt('id-50', NOW + 1)).rejects.toThrow('exceeds 50');
});

test('ignores schedule while the permission is denied', async () => {
  notifier.setPermission('denied');

  await scheduleAt('first', NOW + 1);

  expect(notifier.getPending()).toEqual([]);
});

test('delivers only what the clock has reached', async () => {
  await scheduleAt('first', NOW + 1);
  await scheduleAt('second', NOW + 2);

  clock.advance(1);

  expect(await notifier.listDisplayedIds()).toEqual(['first']);
});
