import { createFormatters } from '@/lib/format/createFormatters';

import { describeEntitlement } from './describeEntitlement';

const formatters = createFormatters({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0 });

test.each([
  ['active', '2027-01-15', 'Active', 'Renews on Jan 31, 2027'],
  ['in_trial', '2027-01-15', 'Trial', 'Renews on Jan 31, 2027'],
  ['cancelled', '2027-01-15', 'Canceled', 'Full access until Jan 31, 2027'],
  ['expired', '2027-01-15', 'Inactive', 'Ended early by the store'],
  ['active', '2027-02-03', 'Not confirmed', 'Was due to renew on Jan 31, 2027'],
  ['cancelled', '2027-02-03', 'Inactive', 'Ended on Jan 31, 2027'],
  ['expired', '2027-02-03', 'Inactive', 'Ended on Jan 31, 2027'],
])('%s on %s reads "%s", with the local date', (status, date, label, detail) => {
  const entitlement = { status, currentPeriodEnd: '2027-02-01T03:00:00.000Z' };

  expect(
    describeEntitlement(entitlement, Date.parse(date), 'America/New_York', formatters),
  ).toEqual({ label, detail });
});

test.each([
  [{ status: 'none', currentPeriodEnd: null }, 'Not subscribed'],
  [null, 'Not confirmed'],
])('%j reads "%s"', (entitlement, expected) => {
  expect(describeEntitlement(entitlement, 0, 'UTC', formatters).label).toBe(expected);
});
