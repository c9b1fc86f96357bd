import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  activate,
  advanceTime,
  getElement,
  getPageTitle,
  pressBack,
  relaunchApp,
  renderApp,
  swipe,
} from '@/test/jest/renderApp';
import { createLiveCountdown, createRunningTimer } from '@/test/records';

it('opens on Time of Day on a first launch', async () => {
  await renderApp();
  expect(getPageTitle()).toBe('Time of Day');
});

it.each([
  ['tod', -150, 'Run Time'],
  ['tod', 150, 'Time of Day'],
  ['tod', -20, 'Time of Day'],
  ['countdown', 150, 'Run Time'],
  ['countdown', -150, 'Countdown'],
] as const)('from %s, a swipe of %i shows %s', async (lastPage, deltaX, expected) => {
  await renderApp({ lastPage });
  await swipe('page-swipe', deltaX);
  expect(getPageTitle()).toBe(expected);
});

it('restores the last page and the last card', async () => {
  const { storage } = await renderApp();
  await activate('button', /Run B/);
  await relaunchApp(storage);
  expect(screen.getByRole('timer')).toHaveAccessibleName(/^Run B/);
});

it('keeps the neighbouring pages displayed, so that a swipe can reveal them', async () => {
  await renderApp();
  const displayStyles = [];
  for (let node = getElement('run-display-A').parent; node; node = node.parent) {
    displayStyles.push(StyleSheet.flatten(node.props.style)?.display);
  }
  expect(displayStyles).not.toContain('none');
});

it('leaves Back to the system on a page', async () => {
  await renderApp();
  await activate('tab', 'Countdown');
  expect(await pressBack()).toBe(false);
});

it('does not refresh an off-screen page', async () => {
  await renderApp({ A: createRunningTimer('A', 0) });
  await advanceTime(5000);
  expect(getElement('run-display-A')).toHaveTextContent('00:00:00.0');
});

it('shows the current value as soon as a page is selected', async () => {
  await renderApp({ countdown: createLiveCountdown(60_000, 60_000) });
  await advanceTime(5000);
  await activate('tab', 'Countdown');
  expect(getElement('countdown-display')).toHaveTextContent('00:00:55');
});

it('shows a change of the device clock within 100 ms', async () => {
  await renderApp();
  jest.setSystemTime(Date.now() + 3_600_000);
  await advanceTime(100);
  expect(getElement('clock-display')).toHaveTextContent('15:05:37');
});

it('shows the three timers live under the clock', async () => {
  await renderApp({
    A: createRunningTimer('A', 0),
    countdown: createLiveCountdown(60_000, 60_000),
  });
  await advanceTime(5000);
  const summaries = screen.getAllByText(/^00:/).map(({ props }) => props.children);
  expect(summaries).toEqual(['00:00:05', '00:00:00', '00:00:55']);
});
