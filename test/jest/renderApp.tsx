import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/app/App';
import { deviceServices } from '@/src/services/deviceServices';
import type { Services } from '@/src/services/services';

import { createStoredValues, type RecordOverrides } from '../records';
import { createInMemoryStorage, type InMemoryStorage } from './inMemoryStorage';

/** Longer than any spring or sheet animation. */
const ANIMATION_MS = 700;

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners: (() => boolean | null | undefined)[] = [];

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances in steps, because React renders between them and may start another timeout. */
export async function finishAnimations() {
  for (let elapsedMs = 0; elapsedMs < ANIMATION_MS; elapsedMs += 100) await advanceTime(100);
}

/** Jest has no layout engine, and a sheet neither opens nor closes until it has been measured. */
export async function measureViews() {
  const layout = { x: 0, y: 0, width: 390, height: 300 };
  const views = screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  act(() => {
    for (const { props } of views) {
      props.onLayout({ nativeEvent: { layout } });
      props.onContentSizeChange?.(layout.width, layout.height);
    }
  });
  await finishAnimations();
}

function listenToDeviceEvents() {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.unshift(listener as never);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener as never), 1) };
  });
}

/** Renders the real App with the device's components, and records its calls to the device. */
export async function renderOnStorage(storage: InMemoryStorage, overrides: Partial<Services> = {}) {
  listenToDeviceEvents();
  const awakeTags = new Set<string>();
  const onCommit = jest.fn();
  const services = {
    ...deviceServices,
    storage,
    playHaptic: jest.fn(async () => {}),
    activateKeepAwake: async (tag: string) => void awakeTags.add(tag),
    deactivateKeepAwake: async (tag: string) => void awakeTags.delete(tag),
    lockOrientation: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(async () => {}),
    ...overrides,
  };
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime();
  return {
    storage,
    services,
    onCommit,
    isAwake: () => awakeTags.size > 0,
    countListeners: () => appStateListeners.size + backListeners.length,
  };
}

export function renderApp(records?: RecordOverrides, services?: Partial<Services>) {
  return renderOnStorage(createInMemoryStorage(records && createStoredValues(records)), services);
}

/** Kills the app without a last write, and launches it again awayMs later. */
export async function relaunchApp(storage: InMemoryStorage, awayMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + awayMs);
  return renderOnStorage(storage);
}

export async function setAppStatus(status: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime();
}

/** Returns whether the app handled Android's Back button. */
export async function pressBack() {
  let isHandled = false;
  act(() => {
    isHandled = backListeners.some((listener) => listener());
  });
  await advanceTime();
  return isHandled;
}

export async function fireGesture(gestureTestId: string, events: object[] = []) {
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
  await advanceTime();
}

/** Sends the tap gesture of the control with this testID. */
export function tap(testID: string) {
  return fireGesture(testID);
}

export async function swipe(gestureTestId: string, deltaX: number) {
  const end = { absoluteX: 200 + deltaX, velocityX: 0 };
  await fireGesture(gestureTestId, [
    { state: State.BEGAN, absoluteX: 200 },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
  await finishAnimations();
}

/** Activates a control as a screen reader does. */
export async function activate(role: string, name: string | RegExp) {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityTap');
  await advanceTime();
}

/** Finds an element even when it is hidden from screen readers, as digits are. */
export function getElement(testID: string) {
  return screen.getByTestId(testID, { includeHiddenElements: true });
}

export function getPageTitle() {
  return screen.getByRole('heading').props.children;
}
