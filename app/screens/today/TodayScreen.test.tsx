import { screen } from '@testing-library/react-native';

import { renderAppWithPack } from '@/dev/testing/renderAppWithPack';

/** A re-render gives a host element a new props object. */
function getPropsByPart() {
  return {
    header: screen.getByText('Good afternoon').props,
    ringSummary: screen.getByRole('button', { name: /^Pill 10 of 28/ }).props,
    ringSlot: screen.getByTestId('pack-ring-slot-9', { includeHiddenElements: true }).props,
    markButton: screen.getByRole('button', { name: /^Mark taken/ }).props,
    flowRow: screen.getByTestId('log-section-flow').props,
    moodRow: screen.getByTestId('log-section-mood').props,
    bodyRow: screen.getByTestId('log-section-body').props,
    sexRow: screen.getByTestId('log-section-sex').props,
    note: screen.getByLabelText('Note').props,
  };
}

test('a symptom tap re-renders neither the pill card nor the other rows', async () => {
  const app = await renderAppWithPack('2027-02-10T12:00Z', { trackingStartDate: '2027-02-10' });
  const previousProps = getPropsByPart();

  await app.press('Cramps', 'checkbox');

  const renderedParts = Object.entries(getPropsByPart())
    .filter(([part, props]) => props !== previousProps[part])
    .map(([part]) => part);
  expect(renderedParts).toEqual(['bodyRow']);
});
