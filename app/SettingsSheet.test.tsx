import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';

import {
  activate,
  advanceTime,
  finishAnimations,
  getPageTitle,
  measureViews,
  pressBack,
  relaunchApp,
  renderApp,
} from '@/test/jest/renderApp';
import { createRunningTimer, type RecordOverrides } from '@/test/records';

async function openSettings(overrides?: RecordOverrides) {
  const app = await renderApp(overrides);
  await activate('button', 'Settings');
  return app;
}

async function typeLabel(text: string) {
  const field = screen.getByLabelText('Name of timer A');
  fireEvent.changeText(field, text);
  await advanceTime();
  return field;
}

it('marks only the current accent', async () => {
  await openSettings({ accentColor: '#22D3EE' });
  expect(screen.getAllByRole('radio', { checked: true })[0]).toHaveAccessibleName('Cyan');
});

it('keeps an accent after a restart', async () => {
  const { storage } = await openSettings();
  await activate('radio', 'Cyan');
  await relaunchApp(storage);
  expect(screen.getByText('Local time')).toHaveStyle({ color: '#22D3EE' });
});

it('saves the clock format at once', async () => {
  const { storage } = await openSettings();
  await activate('radio', '12h');
  expect(storage.readRecord('settings').clockFormat).toBe('12h');
});

it.each([
  ['Act ', 'Act ', 'Act'],
  ['', '', 'Run A'],
  ['🎤'.repeat(13), '🎤'.repeat(12), '🎤'.repeat(12)],
])('for typed text %j, shows %j and saves %j', async (typedText, expectedDraft, expectedLabel) => {
  const { storage } = await openSettings({
    A: { ...createRunningTimer('A', 0), label: 'Keynote' },
  });
  expect(await typeLabel(typedText)).toHaveDisplayValue(expectedDraft, {
    normalizer: (text) => text,
  });
  expect(storage.readRecord('runTimers').A.label).toBe(expectedLabel);
});

it('counts code points', async () => {
  await openSettings();
  await typeLabel('Q&A 🎤🎬');
  expect(screen.getByText('6/12')).toBeOnTheScreen();
});

it('renames a running timer without disturbing it', async () => {
  const A = createRunningTimer('A', 5000);
  const { storage } = await openSettings({ A });
  await typeLabel('Keynote');
  expect(storage.readRecord('runTimers').A).toEqual({ ...A, label: 'Keynote' });
});

it('scrolls the focused field into view', async () => {
  await openSettings();
  const field = screen.getByLabelText('Name of timer B');
  fireEvent(field, 'layout', { nativeEvent: { layout: { y: 280 } } });
  fireEvent(field, 'focus', { nativeEvent: { target: 1 } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 280, animated: false });
});

it('hides the page from screen readers', async () => {
  await openSettings();
  expect(screen.queryByRole('timer')).toBeNull();
});

if (Platform.OS === 'android') {
  it('closes on Back', async () => {
    await openSettings();
    await measureViews();
    await pressBack();
    await finishAnimations();
    expect(getPageTitle()).toBe('Time of Day');
  });
}
