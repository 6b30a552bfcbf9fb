import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createEffectTracker } from './createEffectTracker';
import { trackListeners } from './trackListeners';

function startEffect(effect) {
  const { middleware, startListening } = createListenerMiddleware();
  const tracker = createEffectTracker();
  trackListeners(startListening, tracker)({ type: 'start', effect });
  configureStore({ reducer: () => null, middleware: () => [middleware] }).dispatch({
    type: 'start',
  });
  return tracker;
}

test('the tracker waits for a running effect', async () => {
  const finishEffect = jest.fn();
  await startEffect((_action, { delay }) => delay(5).then(finishEffect)).waitUntilIdle();
  expect(finishEffect).toHaveBeenCalled();
});

test.each(['take', 'condition'])('the tracker does not wait for %s', async (methodName) => {
  const tracker = startEffect((_action, listenerApi) => listenerApi[methodName](() => false));
  await tracker.waitUntilIdle();
  expect(tracker.isIdle()).toBe(true);
});
