import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

/** `fireGestureHandler` always ends the gesture, so a drag in progress needs single events. */
async function emitPanEvent(testId: string, x: number, change?: { oldState: State; state: State }) {
  const { handlerTag } = getByGestureTestId(testId);
  const eventName = change ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  act(() => DeviceEventEmitter.emit(eventName, { handlerTag, x, state: State.ACTIVE, ...change }));
  await advanceTime();
}

/** Drags from 0 to `endX` in steps of `stepX`, and keeps the finger down. */
export async function dragPan(testId: string, endX: number, stepX: number) {
  await emitPanEvent(testId, 0, { oldState: State.UNDETERMINED, state: State.BEGAN });
  await emitPanEvent(testId, 0, { oldState: State.BEGAN, state: State.ACTIVE });
  for (let x = stepX; x <= endX; x += stepX) await emitPanEvent(testId, x);
}

export function releasePan(testId: string, x: number) {
  return emitPanEvent(testId, x, { oldState: State.ACTIVE, state: State.END });
}

export function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** React gives an element new props whenever the component that returns it renders. */
export function trackRenderedElements() {
  const initialProps = new Set<unknown>(listHostElements().map(({ props }) => props));
  return () => listHostElements().filter(({ props }) => !initialProps.has(props));
}
