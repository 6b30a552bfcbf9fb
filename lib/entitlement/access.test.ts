import { hasAccess, isCheckDue } from './access';

const PERIOD_END = '2027-02-01T12:00:00.000Z';

function buildCache(status, checkedAt, hasCheckFailed = false) {
  return {
    entitlement: { status, currentPeriodEnd: PERIOD_END },
    checkedAt: Date.parse(checkedAt),
    hasCheckFailed,
  };
}

describe('hasAccess', () => {
  test.each(['active', 'in_trial', 'cancelled'])('%s has access during its period', (status) => {
    const cache = buildCache(status, '2027-01-15T12:00Z');

    expect(hasAccess(cache, Date.parse(PERIOD_END))).toBe(true);
  });

  test.each(['expired', 'none'])('%s has no access, even before currentPeriodEnd', (status) => {
    const cache = buildCache(status, '2027-01-15T12:00Z');

    expect(hasAccess(cache, Date.parse('2027-01-15T12:00Z'))).toBe(false);
  });

  test('a failed first check grants no access', () => {
    const now = Date.parse('2027-01-15T12:00Z');

    expect(hasAccess({ entitlement: null, checkedAt: now }, now)).toBe(false);
  });

  test('cancelled has no grace period', () => {
    const cache = buildCache('cancelled', '2027-01-15T12:00Z');

    expect(hasAccess(cache, Date.parse(PERIOD_END) + 1)).toBe(false);
  });

  test.each([
    ['active', '2027-02-08T12:00:00.000Z', true],
    ['active', '2027-02-08T12:00:00.001Z', false],
    ['in_trial', '2027-02-08T12:00:00.000Z', true],
    ['in_trial', '2027-02-08T12:00:00.001Z', false],
  ])('%s with a failed check at %s: %s', (status, checkedAt, expected) => {
    expect(hasAccess(buildCache(status, checkedAt, true), Date.parse(checkedAt))).toBe(expected);
  });

  test('active that the store confirmed has access on a clock that is a year ahead', () => {
    const cache = buildCache('active', '2028-01-15T12:00Z');

    expect(hasAccess(cache, Date.parse('2028-01-15T12:00Z'))).toBe(true);
  });

  test('active keeps access after the grace period until a check ends', () => {
    const cache = buildCache('active', '2027-01-15T12:00Z');

    expect(hasAccess(cache, Date.parse('2027-04-01T12:00Z'))).toBe(true);
  });
});

describe('isCheckDue', () => {
  test.each([
    ['2027-01-15T12:00Z', '2027-02-01T12:00Z', false],
    ['2027-01-15T12:00Z', '2027-02-01T12:01Z', true],
    ['2027-02-01T12:01Z', '2027-02-08T12:00Z', false],
    ['2027-02-01T12:01Z', '2027-02-08T12:01Z', true],
    ['2027-02-08T12:01Z', '2027-03-01T12:00Z', false],
  ])('checked at %s, now %s: %s', (checkedAt, now, expected) => {
    expect(isCheckDue(buildCache('active', checkedAt), Date.parse(now))).toBe(expected);
  });
});
