import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

async function renderFailingChild() {
  const failure = { isActive: true };
  function Child() {
    if (failure.isActive) throw new Error('note: private text');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  await screen.findByText('Something went wrong');
  return failure;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('a render error shows a screen without the error message', async () => {
  await renderFailingChild();

  expect(screen.queryByText(/private text/)).toBeNull();
});

test('Try again renders the children again', async () => {
  const failure = await renderFailingChild();
  failure.isActive = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
