import { fireEvent, screen } from '@testing-library/react-native';

export const SERVER_ERROR = { status: 503, code: 'service_unavailable', message: 'The service is unavailable.' };

/**
 * Declares the loading, error and offline tests of a screen whose content is not cached.
 *
 * @param {object} options
 * @param {string} options.routeName The fake API's route that supplies the content.
 * @param {(options: {configure: Function}) => Promise<object>} options.renderScreen Mounts the app on that screen.
 * @param {string} options.loadedText Text that appears only with the content.
 */
export function testQueryStates({ routeName, renderScreen, loadedText }) {
  test('shows a skeleton until its content arrives', async () => {
    let releaseResponses;
    await renderScreen({ configure: (_services, api) => (releaseResponses = api.holdResponses(routeName)) });
    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    releaseResponses();

    expect(await screen.findByText(loadedText)).toBeOnTheScreen();
  });

  test('loads with Retry after a server error', async () => {
    let stopRefusing;
    await renderScreen({ configure: (_services, api) => (stopRefusing = api.refuseRequests(routeName, SERVER_ERROR)) });
    const retryButton = await screen.findByRole('button', { name: 'Retry', disabled: false });
    expect(screen.getByText(SERVER_ERROR.message)).toBeOnTheScreen();

    stopRefusing();
    fireEvent.press(retryButton);

    expect(await screen.findByText(loadedText)).toBeOnTheScreen();
  });

  test('says offline that its content is not on the phone', async () => {
    const app = await renderScreen({ configure: (_services, api) => api.holdResponses(routeName) });
    await screen.findByRole('progressbar', { name: 'Loading' });

    await app.setAirplaneMode(true);

    expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
  });
}
