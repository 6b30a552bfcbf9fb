import { caseEventReceived, smartCaseSlice } from './smartCaseSlice';

test('keeps every unconfirmed event and the latest 200 consumed ones', () => {
  const events = Array.from({ length: 205 }, (_, eventIndex) => ({
    deviceId: 'case-1',
    openedAt: new Date(eventIndex * 1000).toISOString(),
    batteryPct: 80,
    consumed: eventIndex > 0,
  }));

  const state = events
    .map((event) => caseEventReceived(event))
    .reduce(smartCaseSlice.reducer, smartCaseSlice.getInitialState());

  expect(state.events).toEqual([events[0], ...events.slice(5)]);
});
