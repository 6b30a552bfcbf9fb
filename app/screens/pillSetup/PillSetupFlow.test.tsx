import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { renderAppWithPack } from '@/dev/testing/renderAppWithPack';
import { selectCurrentPack, selectTravelMode } from '@/store/pill/selectors';

const renderOnboarding = () => renderApp({ now: '2027-02-10T12:00Z', skipsOnboarding: false });

async function choosePill(app, name) {
  fireEvent.changeText(screen.getByLabelText('Search pills'), name);
  await app.press(new RegExp(`^${name},`));
}

async function finishFromPackStep(app) {
  await app.press('Continue');
  await app.press('Continue');
  await app.press('Save pack');
}

test('a catalog pill with the defaults lands on Today', async () => {
  const app = await renderOnboarding();

  await choosePill(app, 'Yaz');
  await finishFromPackStep(app);

  expect(screen.getByRole('button', { name: /^Pill 1 of 28, Yaz, Due at 9:00 PM/ })).toBeVisible();
});

test('a custom pill saves its regimen', async () => {
  const app = await renderOnboarding();

  await app.press(/^Custom pill/);
  await app.press('Combination', 'radio');
  fireEvent.changeText(screen.getByLabelText('Active days'), '24');
  fireEvent.changeText(screen.getByLabelText('Placebo days'), '4');
  await finishFromPackStep(app);

  expect(selectCurrentPack(app.getState()).pillType).toMatchObject({
    activeDays: 24,
    placeboDays: 4,
    isCustom: true,
    ruleSet: 'combined',
  });
});

test('a custom pill without a type says what is missing', async () => {
  const app = await renderOnboarding();

  await app.press(/^Custom pill/);
  await app.press('Continue');

  expect(screen.getByText(/^Choose the type/)).toBeVisible();
});

test('a corrected regimen keeps the product’s rule set', async () => {
  const app = await renderOnboarding();
  await choosePill(app, 'Cerazette');

  await app.press('My pack is different');
  fireEvent.changeText(screen.getByLabelText('Active days'), '35');
  await finishFromPackStep(app);

  expect(selectCurrentPack(app.getState()).pillType).toMatchObject({
    activeDays: 35,
    ruleSet: 'desogestrel_only',
  });
});

describe('a start date in the past', () => {
  async function choosePastStart() {
    const app = await renderOnboarding();
    await choosePill(app, 'Yaz');
    await app.pickValue(/^Start date/, '2027-02-07');
    return app;
  }

  test('needs an answer about the earlier pills', async () => {
    const app = await choosePastStart();

    await app.press('Continue');

    expect(screen.getByText('Tell us whether you took the earlier pills.')).toBeVisible();
  });

  test('with a yes leaves only today’s pill unmarked', async () => {
    const app = await choosePastStart();

    await app.press(/^Yes/, 'radio');
    await finishFromPackStep(app);

    expect(screen.getByRole('button', { name: 'Mark taken for today, pill 4' })).toBeVisible();
    expect(screen.queryByText(/You missed/)).toBeNull();
  });

  test('with a no counts the earlier pills as missed', async () => {
    const app = await choosePastStart();

    await app.press(/^No/, 'radio');
    await finishFromPackStep(app);

    expect(screen.getByText(/You missed 3 pills/)).toBeVisible();
  });
});

describe('the reminders step', () => {
  async function openRemindersStep(pillName) {
    const app = await renderOnboarding();
    await choosePill(app, pillName);
    await app.press('Continue');
    return app;
  }

  test('allows three times at most', async () => {
    const app = await openRemindersStep('Yaz');

    await app.press('Add a reminder');
    await app.press('Add a reminder');

    expect(screen.getByRole('button', { name: 'Third reminder, 11:00 PM' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add a reminder' })).toBeNull();
  });

  test('warns about a time after the miss threshold', async () => {
    const app = await openRemindersStep('Opill');
    await app.press('Add a reminder');

    await app.pickValue(/^Second reminder/, '00:30');

    expect(screen.getByText(/A reminder at 12:30 AM comes too late/)).toBeVisible();
  });

  test('preselects home time for a progestin-only pill', async () => {
    const app = await openRemindersStep('Opill');

    await app.press('Continue');
    await app.press('Save pack');

    expect(selectTravelMode(app.getState())).toBe('home');
  });
});

describe('changing pill', () => {
  async function openChangePill() {
    const pack = { trackingStartDate: '2027-02-10', reminderTimes: ['19:00'] };
    const app = await renderAppWithPack('2027-02-10T12:00Z', pack);
    await app.openTab('Pill');
    await app.press(/^Change pill/);
    await choosePill(app, 'Yaz');
    return app;
  }

  test('keeps the reminder time and returns to the Pill tab', async () => {
    const app = await openChangePill();

    await finishFromPackStep(app);

    expect(screen.getByText('Yaz · 24/4')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pill time, 7:00 PM' })).toBeVisible();
  });

  test('asks before discarding edits', async () => {
    const app = await openChangePill();
    await app.pickValue(/^Start date/, '2027-02-12');

    await app.press('Back');
    await app.press('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
