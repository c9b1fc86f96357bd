import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { EventEmitter, once } from 'node:events';
import { NativeModules, Platform } from 'react-native';

import {
  activate,
  advanceTime,
  finishAnimations,
  getElement,
  getPageTitle,
  measureViews,
  renderApp,
  tap,
} from '@/test/jest/renderApp';
import type { RecordOverrides } from '@/test/records';

const NINE_THIRTY = new Date('2020-01-15T09:30:00Z');

async function openTargetSheet(overrides: RecordOverrides = {}) {
  const app = await renderApp({ lastPage: 'countdown', ...overrides });
  await tap('countdown-target');
  return app;
}

if (Platform.OS === 'ios') {
  async function turnWheel(date: Date) {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker' as never), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
    await advanceTime();
  }

  it.each([
    ['24h', 'en_GB'],
    ['12h', 'en_US'],
  ] as const)('shows a dark %s wheel through the locale %s', async (clockFormat, locale) => {
    await openTargetSheet({ clockFormat });
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      display: 'spinner',
      themeVariant: 'dark',
      locale,
    });
  });

  it('previews a past clock time as tomorrow', async () => {
    await openTargetSheet();
    await turnWheel(NINE_THIRTY);
    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  });

  it('keeps the previewed duration live', async () => {
    await openTargetSheet();
    await advanceTime(3000);
    expect(screen.getByText('00:04:20')).toBeOnTheScreen();
  });

  it('loads the wheel on Set', async () => {
    await openTargetSheet();
    await turnWheel(NINE_THIRTY);
    await activate('button', 'Set');
    expect(getElement('countdown-display')).toHaveTextContent('19:24:23');
  });
} else {
  const openDialog = jest.mocked(NativeModules.RNCTimePicker.open);

  it.each([
    ['24h', true],
    ['12h', false],
  ] as const)('opens a %s spinner dialog with Set and Cancel', async (clockFormat, is24Hour) => {
    await openTargetSheet({ clockFormat });
    expect(openDialog.mock.calls[0][0]).toMatchObject({
      display: 'spinner',
      is24Hour,
      timeZoneName: 'UTC',
      value: Date.parse('2020-01-15T14:10:00Z'),
      dialogButtons: { positive: { label: 'Set' }, negative: { label: 'Cancel' } },
    });
  });

  it('does not reopen the dialog as time passes, which would reset its wheel', async () => {
    await openTargetSheet();
    await advanceTime(3000);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it("loads the wheel on the dialog's Set", async () => {
    openDialog.mockResolvedValueOnce({ action: 'timeSetAction', timestamp: NINE_THIRTY.getTime() });
    await openTargetSheet();
    expect(getElement('countdown-display')).toHaveTextContent('19:24:23');
  });

  it("changes nothing on the dialog's Cancel", async () => {
    openDialog.mockResolvedValueOnce({ action: 'dismissedAction' });
    const { storage } = await openTargetSheet();
    expect(storage.writtenKeys).toEqual([]);
  });

  it("closes the sheet on the dialog's Cancel", async () => {
    const dialog = new EventEmitter();
    openDialog.mockImplementationOnce(async () => (await once(dialog, 'result'))[0]);
    await openTargetSheet();
    await measureViews();
    dialog.emit('result', { action: 'dismissedAction' });
    await finishAnimations();
    expect(getPageTitle()).toBe('Countdown');
  });
}
