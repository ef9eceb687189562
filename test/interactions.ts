import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, type Role } from 'react-native';

type Name = string | RegExp;

const STEP_COUNT = 4;
const STEP_DURATION_MS = 250;

/** Completes pending reads, writes and transitions. React renders between the steps. */
export async function advanceTime() {
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_DURATION_MS));
  }
}

export function getByRole(role: Role, name: Name) {
  return screen.getByRole(role, { name });
}

/** Presses `pressCount` times before React can render, as fast taps on a slow phone do. */
export async function pressControl(role: Role, name: Name, pressCount = 1) {
  const control = getByRole(role, name);
  act(() => {
    for (let press = 0; press < pressCount; press += 1) {
      fireEvent.press(control);
    }
  });
  await advanceTime();
}

export function pressButton(name: Name, pressCount?: number) {
  return pressControl('button', name, pressCount);
}

export function selectTab(name: Name) {
  return pressControl('tab', name);
}

export function selectOption(name: Name) {
  return pressControl('radio', name);
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Sends the system back action to the registered listeners, newest first. */
export async function pressSystemBack() {
  const { calls, results } = jest.mocked(BackHandler.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  act(() => {
    activeCalls.reverse().some(([, listener]) => listener());
  });
  await advanceTime();
}

/** Moves the app to the background without letting any time pass. */
export async function moveToBackground() {
  await act(async () => {
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('background'));
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function listLabels(role: Role, name: Name): string[] {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
