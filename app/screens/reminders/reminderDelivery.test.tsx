import { listDeliveredTimes } from '@/dev/testing/reminderHelpers';
import { renderWithReminders, setAppClock } from '@/dev/testing/renderWithReminders';

test('acceptance check 4: marking the pill before the second reminder cancels the later ones', async () => {
  const app = await renderWithReminders({ reminderTimes: ['08:00', '09:00', '10:00'] });
  await setAppClock(app, '2027-02-01T08:10Z');

  await app.press(/^Mark taken/);
  await setAppClock(app, '2027-02-01T23:00Z');

  expect(listDeliveredTimes(app)).toEqual(['02-01 08:00']);
});

test('acceptance check 7: in local mode the next reminder fires at 08:00 in the new zone', async () => {
  const app = await renderWithReminders({ reminderTimes: ['08:00'] }, '2027-02-01T08:00Z');
  await app.press(/^Mark taken/);

  await app.applyChange(() => app.services.clock.setTimeZone('Asia/Dhaka'));
  await setAppClock(app, '2027-02-02T08:00+06:00');

  expect(app.services.notifier.getDelivered()).toMatchObject([
    { kind: 'reminder', fireAt: Date.parse('2027-02-02T08:00+06:00') },
  ]);
});

test('acceptance check 12: the refill notification fires 5 days before the last pill', async () => {
  const app = await renderWithReminders({ packsOnHand: 1, refillAlertDaysBefore: 5 });
  await setAppClock(app, '2027-02-22T23:59Z');
  expect(listDeliveredTimes(app, 'refill')).toEqual([]);

  await setAppClock(app, '2027-02-23T09:00Z');

  expect(listDeliveredTimes(app, 'refill')).toEqual(['02-23 09:00']);
});

test('discreet notifications rewrite what is already scheduled', async () => {
  const app = await renderWithReminders();
  await app.openTab('Settings');
  await app.press(/^Privacy/);

  await app.press(/^Discreet notifications/, 'switch');

  const texts = app.services.notifier.getPending().map(({ title, text }) => `${title} ${text}`);
  expect(texts).toContainEqual(expect.stringContaining('Your daily reminder'));
  expect(texts.join(' ')).not.toMatch(/pill/i);
});
