import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildNotification } from '../../../dev/fakeApi/records';
import { addCleanupTask } from './cleanupTasks';

/** Waits for an enabled button with this accessible name, and presses it. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export function findPermitCard(permit) {
  return screen.findByRole('button', { name: new RegExp(permit.number) });
}

/** Opens Permit display from a list. */
export async function openPermit(permit) {
  fireEvent.press(await findPermitCard(permit));
  await screen.findByLabelText('QR code for the public check');
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Types each text of `textByLabel` into the field with that label. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await typeText(label, text);
}

/** Presses a button in the open sheet, when the screen under it has a button of the same name. */
export async function pressSheetButton(sheetTitle, name) {
  const sheet = await screen.findByLabelText(sheetTitle);
  fireEvent.press(within(sheet).getByRole('button', { name }));
}

/** Taps the alert of a notification with `notificationFields`. */
export function openAlert({ services }, notificationFields) {
  return act(async () => services.localAlerts.pressAlert(buildNotification(notificationFields)));
}

/** Returns a function that presses Android's back button. Call this before the app is mounted. */
export function createAndroidBackButton() {
  const listeners = new Set();
  const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  addCleanupTask(() => spy.mockRestore());

  // As on Android, the newest listener runs first, and one that returns true consumes the press.
  return () => act(async () => [...listeners].reverse().some((listener) => listener()));
}
