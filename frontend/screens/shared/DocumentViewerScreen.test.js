import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildApplication,
  buildDocument,
  findHeading,
  getButton,
  pressButton,
  renderOpenApplication,
  testQueryStates,
} from '../../tests/support';

const LINK_ROUTE_NAME = 'GET /documents/:id';
const photo = buildDocument({ kind: 'insurance' });
const pdf = buildDocument({ kind: 'insurance', mime: 'application/pdf' });

async function renderViewer(document, options) {
  const app = await renderOpenApplication(buildApplication({ documents: [document] }), options);
  await pressButton('Insurance');
  return app;
}

async function failImageDownload() {
  const image = await screen.findByLabelText('Insurance');
  await act(async () => image.props.onError({ nativeEvent: { error: 'HTTP 403' } }));
  await waitFor(() => expect(image).not.toBeOnTheScreen());
}

testQueryStates({
  routeName: LINK_ROUTE_NAME,
  renderScreen: (options) => renderViewer(pdf, options),
  loadedText: 'Open PDF',
});

test('a photo loads from its signed link', async () => {
  const { api } = await renderViewer(photo);

  const image = await screen.findByLabelText('Insurance');

  expect(image.props.source).toMatchObject([{ uri: `${api.serverUrl}/files/${photo.id}` }]);
});

test('a photo is cached in memory only', async () => {
  await renderViewer(photo);

  expect(await screen.findByLabelText('Insurance')).toHaveProp('cachePolicy', 'memory');
});

test('a photo whose link has expired gets a new one without asking', async () => {
  const { api } = await renderViewer(photo);

  await failImageDownload();

  expect(screen.getByLabelText('Insurance')).toBeOnTheScreen();
  expect(api.getRequests(LINK_ROUTE_NAME)).toHaveLength(2);
});

test('a photo that fails twice loads again with Retry', async () => {
  await renderViewer(photo);
  await failImageDownload();
  await failImageDownload();
  await findHeading('This did not load');

  await pressButton('Retry');

  expect(await screen.findByLabelText('Insurance')).toBeOnTheScreen();
});

test('a PDF opens from a fresh link', async () => {
  const { api, services } = await renderViewer(pdf);

  await pressButton('Open PDF');

  await waitFor(() =>
    expect(services.pdfViewer.openPdf).toHaveBeenCalledWith(
      `${api.serverUrl}/files/${pdf.id}`,
      expect.any(AbortSignal),
    ),
  );
  expect(api.getRequests(LINK_ROUTE_NAME)).toHaveLength(2);
});

test('leaving the viewer deletes the copy of a PDF', async () => {
  const { services } = await renderViewer(pdf);
  await pressButton('Open PDF');

  await pressButton('Back');

  await waitFor(() => expect(services.pdfViewer.deleteCopy).toHaveBeenCalled());
});

test('opening a PDF is disabled offline', async () => {
  const app = await renderViewer(pdf);
  await screen.findByText('Open PDF');

  await app.setAirplaneMode(true);

  expect(getButton('Open PDF')).toBeDisabled();
});
