import { screen } from '@testing-library/react-native';

import {
  buildDocument,
  buildDraft,
  buildPickedFile,
  findHeading,
  getButton,
  pressButton,
  renderOpenApplication,
} from '../../../tests/support';

async function renderDocumentsStep(draftFields) {
  const requiredDocumentKinds = ['id_copy', 'insurance'];
  const draft = buildDraft({ draftStep: 4, requiredDocumentKinds, documents: [], ...draftFields });
  const app = await renderOpenApplication(draft);
  await findHeading('Add your documents');
  return app;
}

const buildInsuranceDocuments = (count, overrides) =>
  Array.from({ length: count }, () => buildDocument({ kind: 'insurance', ...overrides }));

test('Continue names the documents that are missing', async () => {
  await renderDocumentsStep();

  await pressButton('Continue');

  expect(await screen.findByText('Still needed: ID copy, Insurance.')).toBeOnTheScreen();
});

test('a photo from the gallery is attached to its kind', async () => {
  await renderDocumentsStep();

  await pressButton('Gallery: Insurance');

  expect(await screen.findByRole('button', { name: '1 file' })).toHaveTextContent(/Insurance/);
});

test('a retaken photo is uploaded in place of the first', async () => {
  const { services } = await renderDocumentsStep();
  const retakenPhoto = buildPickedFile();
  services.filePickers.takePhoto.mockResolvedValueOnce(buildPickedFile()).mockResolvedValueOnce(retakenPhoto);

  await pressButton('Camera: Insurance');
  await pressButton('Open camera');
  await pressButton('Retake');
  await screen.findByRole('button', { name: 'Retake', disabled: false });
  await pressButton('Use this photo');

  await screen.findByText('1 file');
  expect(services.uploader.uploadFile.mock.calls.map(([, file]) => file)).toEqual([retakenPhoto]);
});

test('a refused file shows the server’s message', async () => {
  const { api } = await renderDocumentsStep();
  api.refuseRequests('POST /documents/:id/confirm', { code: 'pdf_password', message: 'This PDF needs a password.' });

  await pressButton('File: Insurance');

  expect(await screen.findByRole('alert')).toHaveTextContent('This PDF needs a password.');
});

test('Continue waits for a running upload', async () => {
  const { services } = await renderDocumentsStep();
  services.uploader.uploadFile.mockReturnValue(new Promise(() => {}));
  await pressButton('File: Insurance');
  await screen.findByText(/^Uploading/);

  await pressButton('Continue');

  expect(await screen.findByText('Wait for the uploads to finish.')).toBeOnTheScreen();
});

test('a running upload can be cancelled', async () => {
  const { services } = await renderDocumentsStep();
  services.uploader.uploadFile.mockReturnValue(new Promise(() => {}));
  await pressButton('File: Insurance');

  await pressButton('Cancel upload');

  expect(screen.queryByText(/^Uploading/)).toBeNull();
});

test('a failed upload is attached with Retry', async () => {
  const { services } = await renderDocumentsStep();
  services.uploader.uploadFile.mockRejectedValueOnce(new Error('Network Error'));
  await pressButton('File: Insurance');

  await pressButton('Retry upload');

  expect(await screen.findByText('1 file')).toBeOnTheScreen();
});

test('removing the only file makes its kind required again', async () => {
  await renderDocumentsStep({ documents: buildInsuranceDocuments(1) });

  await pressButton('Insurance');
  await pressButton('Remove file');
  await pressButton('Remove');

  expect(await screen.findByText('Proof of cover')).toBeOnTheScreen();
});

test('a kind with five files takes no more', async () => {
  await renderDocumentsStep({ documents: buildInsuranceDocuments(5) });

  await pressButton('Insurance');

  expect(screen.getAllByRole('button', { name: 'Remove file' })).toHaveLength(5);
  expect(screen.queryByRole('button', { name: 'File: Insurance' })).toBeNull();
});

test('earlier documents are attached in one tap', async () => {
  await renderDocumentsStep({ reusableDocuments: ['id_copy', 'insurance'].map((kind) => buildDocument({ kind })) });

  await pressButton('Use these 2 files again');

  expect(await screen.findAllByText(/^Uploaded/)).toHaveLength(2);
});

test('an old document is marked as possibly out of date', async () => {
  await renderDocumentsStep({ documents: buildInsuranceDocuments(1, { isPossiblyOutdated: true }) });

  expect(getButton('Insurance')).toHaveTextContent(/May be out of date/);
});

test('adding a file is disabled offline', async () => {
  const app = await renderDocumentsStep();

  await app.setAirplaneMode(true);

  for (const source of ['Camera', 'Gallery', 'File']) expect(getButton(`${source}: Insurance`)).toBeDisabled();
});
