import { createTestDevice } from '@/dev/testing/createTestDevice';
import { DAY_MS } from '@/lib/dates/durations';
import { selectTimeZone, selectToday } from '@/store/clock/selectors';

import { appBackgrounded, appForegrounded } from './actions';
import { subscribeToDevice } from './subscribeToDevice';

test.each([
  [['active'], [appForegrounded]],
  [['background'], []],
  [['inactive', 'active'], [appForegrounded]],
  [['active', 'inactive', 'active'], [appForegrounded]],
  [
    ['active', 'inactive', 'background', 'active'],
    [appForegrounded, appBackgrounded, appForegrounded],
  ],
])('the lifecycle states %j dispatch their actions', async ([launchState, ...states], creators) => {
  const device = await createTestDevice();
  const { lifecycle } = device.services;
  lifecycle.setState(launchState);
  const dispatch = jest.fn(async () => undefined);
  device.dispatch((_dispatch, getState, extra) => subscribeToDevice()(dispatch, getState, extra));
  states.forEach(lifecycle.setState);
  const actions = dispatch.mock.calls.flat().filter((action) => typeof action === 'object');
  expect(actions).toEqual(creators.map((createAction) => createAction()));
});

test('today follows the clock', async () => {
  const device = await createTestDevice({ now: '2027-02-10T12:00Z' });
  device.services.clock.advance(DAY_MS);
  expect(selectToday(device.getState())).toBe('2027-02-11');
});

test('the time zone follows the device', async () => {
  const device = await createTestDevice();
  device.services.clock.setTimeZone('Asia/Tokyo');
  expect(selectTimeZone(device.getState())).toBe('Asia/Tokyo');
});
