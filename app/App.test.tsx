import { screen } from '@testing-library/react-native';

import { createInMemoryStorage } from '@/test/jest/inMemoryStorage';
import {
  activate,
  advanceTime,
  getElement,
  measureViews,
  relaunchApp,
  renderApp,
  renderOnStorage,
  setAppStatus,
  tap,
} from '@/test/jest/renderApp';
import { createLiveCountdown, createRunningTimer, createStoredValues } from '@/test/records';

const RUNNING_A = { lastPage: 'run', A: createRunningTimer('A', 0) } as const;

it('renders nothing until the stored records have loaded', async () => {
  await renderOnStorage({ ...createInMemoryStorage(), getItem: () => new Promise(() => {}) });
  expect(screen.toJSON()).toBeNull();
});

it('hides the splash screen once the first page is laid out', async () => {
  const { services } = await renderApp();
  expect(services.hideSplashScreen).not.toHaveBeenCalled();
  await measureViews();
  expect(services.hideSplashScreen).toHaveBeenCalled();
});

describe('with an unreadable record', () => {
  const renderWithInvalidCountdown = () =>
    renderOnStorage(
      createInMemoryStorage({ ...createStoredValues(RUNNING_A), countdown: '{"sta' }),
    );

  it('shows one toast that names what was lost', async () => {
    await renderWithInvalidCountdown();
    expect(screen.getByText('Settings were reset')).toBeOnTheScreen();
    expect(screen.getByText('Could not read: countdown')).toBeOnTheScreen();
  });

  it('shows no toast on the next launch', async () => {
    await relaunchApp((await renderWithInvalidCountdown()).storage);
    expect(screen.queryByText('Settings were reset')).toBeNull();
  });
});

it('shows a toast when a write fails', async () => {
  const { storage } = await renderApp(RUNNING_A);
  storage.isWriteFailing = true;
  await tap('run-toggle-A');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

describe('the background', () => {
  it('has no pending timeout', async () => {
    await renderApp({ ...RUNNING_A, countdown: createLiveCountdown(60_000, 30_000) });
    await setAppStatus('background');
    await advanceTime(1000);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('is followed by a correct first frame', async () => {
    await renderApp({ lastPage: 'countdown', countdown: createLiveCountdown(60_000, 30_000) });
    await setAppStatus('background');
    jest.setSystemTime(Date.now() + 90_000);
    await setAppStatus('active');
    expect(getElement('countdown-display')).toHaveTextContent('+00:01:00');
  });
});

describe('keep-awake', () => {
  it('is off while nothing counts', async () => {
    expect((await renderApp()).isAwake()).toBe(false);
  });

  it('is on while a timer counts on another page', async () => {
    expect((await renderApp({ countdown: createLiveCountdown(60_000, -1) })).isAwake()).toBe(true);
  });

  it('is released by Stop', async () => {
    const { isAwake } = await renderApp(RUNNING_A);
    await tap('run-toggle-A');
    expect(isAwake()).toBe(false);
  });

  it('is restored on return from the background', async () => {
    const { isAwake } = await renderApp(RUNNING_A);
    await setAppStatus('background');
    await setAppStatus('active');
    expect(isAwake()).toBe(true);
  });
});

it.each([
  'playHaptic',
  'activateKeepAwake',
  'deactivateKeepAwake',
  'lockOrientation',
  'refreshTimeZone',
])('times a segment although %s rejects', async (serviceName) => {
  await renderApp(
    { lastPage: 'run' },
    { [serviceName]: () => Promise.reject(new Error('Injected rejection.')) },
  );
  await tap('run-toggle-A');
  await advanceTime(2000);
  await tap('run-toggle-A');
  expect(getElement('run-display-A')).toHaveTextContent('00:00:02.0');
});

describe('after a render error', () => {
  async function causeRenderError() {
    const SheetTextInput = () => {
      throw new Error('Injected render error.');
    };
    const app = await renderApp(RUNNING_A, { SheetTextInput });
    const consoleError = jest.mocked(console.error).mockImplementationOnce(() => {});
    await activate('button', 'Settings');
    // React logs the error that the boundary caught.
    consoleError.mock.calls.shift();
    return app;
  }

  it('shows the recovery screen', async () => {
    await causeRenderError();
    expect(screen.getByRole('heading')).toHaveTextContent('Your timers are safe');
  });

  it('keeps the screen awake', async () => {
    expect((await causeRenderError()).isAwake()).toBe(true);
  });

  it('shows the timer, still counting, after Try again', async () => {
    await causeRenderError();
    await advanceTime(5000);
    await activate('button', 'Try again');
    expect(getElement('run-display-A')).toHaveTextContent('00:00:05.0');
  });
});

it('has the same listeners and pending timeouts after 100 hours of use', async () => {
  const { countListeners } = await renderApp({
    ...RUNNING_A,
    countdown: createLiveCountdown(60_000, -1000),
  });
  const countResources = async () => {
    await advanceTime(1000);
    return { listenerCount: countListeners(), timeoutCount: jest.getTimerCount() };
  };
  const expected = await countResources();
  for (let cycle = 0; cycle < 20; cycle++) {
    await tap('run-display-A');
    await setAppStatus('background');
    await advanceTime(5 * 3_600_000);
    await setAppStatus('active');
    await tap('fullscreen-display');
    await tap('fullscreen-close');
  }
  expect(await countResources()).toEqual(expected);
});
