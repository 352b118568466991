import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { addCleanupTask } from './cleanupTasks';
import { buildNotification, pressButton, renderApp } from './index';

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

/** Mounts the app with `application` as the account's only one, and opens it from Home or from the queue. */
export async function renderOpenApplication(application, { records, configure } = {}) {
  const app = await renderApp({ records: { ...records, applications: [application] }, configure });
  await pressButton(app.api.records.user.role === 'reviewer' ? application.businessName : application.countryName);
  return app;
}
