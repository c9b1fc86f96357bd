import { screen } from '@testing-library/react-native';

import {
  activate,
  advanceTime,
  getElement,
  getPageTitle,
  relaunchApp,
  renderApp,
  swipe,
  tap,
} from '@/test/jest/renderApp';
import { createRunningTimer, createStoppedTimer, NOW } from '@/test/records';

const RUN_PAGE = { lastPage: 'run' } as const;

it('times A and B independently', async () => {
  await renderApp(RUN_PAGE);
  await tap('run-toggle-A');
  await advanceTime(4300);
  await swipe('run-swipe-A', -150);
  await tap('run-toggle-B');
  await advanceTime(3000);
  await tap('run-toggle-B');
  await tap('run-toggle-A');
  expect(getElement('run-display-A')).toHaveTextContent('00:00:08.0');
  expect(getElement('run-display-B')).toHaveTextContent('00:00:03.0');
});

it('keeps running through a kill', async () => {
  const { storage } = await renderApp(RUN_PAGE);
  await tap('run-toggle-A');
  await relaunchApp(storage, 10_000);
  await advanceTime(500);
  expect(getElement('run-display-A')).toHaveTextContent('00:00:10.5');
});

it('takes the start time at the press, not after the write', async () => {
  const { storage } = await renderApp(RUN_PAGE);
  storage.writeDelaysMs = [2000];
  await tap('run-toggle-A');
  await advanceTime(2000);
  expect(storage.readRecord('runTimers').A.startedAtEpochMs).toBe(NOW);
});

it.each([
  [62, '00:00:00.0'],
  [63, '00:00:00.1'],
])(
  "changes the tenth on the timer's own boundary: %i ms after 37 ms it reads %s",
  async (delayMs, expected) => {
    await renderApp({ ...RUN_PAGE, A: createRunningTimer('A', 37) });
    await advanceTime(delayMs);
    expect(getElement('run-display-A')).toHaveTextContent(expected);
  },
);

it.each([
  ['running', createRunningTimer('A', 5000)],
  ['at zero', createStoppedTimer('A', 0)],
])('disables Reset while %s', async (_name, A) => {
  await renderApp({ ...RUN_PAGE, A });
  expect(screen.getByTestId('run-reset-A')).toBeDisabled();
});

it('plays a light haptic on Start and on Stop', async () => {
  const { services } = await renderApp(RUN_PAGE);
  await tap('run-toggle-A');
  await tap('run-toggle-A');
  expect(jest.mocked(services.playHaptic).mock.calls).toEqual([['press'], ['press']]);
});

it('shows the other timer live in its tab', async () => {
  await renderApp({ ...RUN_PAGE, B: createRunningTimer('B', 0) });
  await advanceTime(3000);
  expect(screen.getByRole('tab', { name: /Run B/ })).toHaveTextContent('Run B00:00:03');
});

it("gives screen readers the state of a tab's timer", async () => {
  await renderApp({ ...RUN_PAGE, B: createRunningTimer('B', 0) });
  expect(screen.getByRole('tab', { name: /Run B/ })).toHaveProp('accessibilityHint', 'Running');
});

it('selects a card from its tab', async () => {
  await renderApp(RUN_PAGE);
  await activate('tab', /Run B/);
  expect(screen.getByRole('timer')).toHaveAccessibleName(/Run B/);
});

it("gives screen readers the timer's name, value and state", async () => {
  await renderApp({ ...RUN_PAGE, A: { ...createRunningTimer('A', 767_300), label: 'Keynote' } });
  expect(screen.getByRole('timer')).toHaveAccessibleName('Keynote, 12 minutes 47 seconds, Running');
});

it('has no live region that would announce each tick', async () => {
  await renderApp({ ...RUN_PAGE, A: createRunningTimer('A', 0) });
  expect(
    screen.root.findAll(({ props }) => props.accessibilityLiveRegion || props['aria-live']),
  ).toEqual([]);
});

it.each([
  ['A', 150, 'Time of Day'],
  ['B', -150, 'Countdown'],
] as const)(
  'leaves the page when card %s is swiped by %i',
  async (lastRunTab, deltaX, expected) => {
    await renderApp({ ...RUN_PAGE, lastRunTab });
    await swipe(`run-swipe-${lastRunTab}`, deltaX);
    expect(getPageTitle()).toBe(expected);
  },
);

describe('Undo after Reset', () => {
  async function resetA() {
    await renderApp({ ...RUN_PAGE, A: createStoppedTimer('A', 8000) });
    await tap('run-reset-A');
  }

  it('restores the value within 6 s', async () => {
    await resetA();
    await advanceTime(5999);
    await tap('toast-undo');
    expect(getElement('run-display-A')).toHaveTextContent('00:00:08.0');
  });

  it('is withdrawn after 6 s', async () => {
    await resetA();
    await advanceTime(6000);
    expect(screen.queryByTestId('toast-undo')).toBeNull();
  });
});
