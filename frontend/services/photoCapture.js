const MARKER_NAME = 'cameraMarker';

/** Takes a photo. Android may end the app while the camera is open, so the photo's purpose is stored first. */
export async function capturePhoto({ localState, services }, { applicationId, kind, returnRoute }) {
  await localState.setValue(MARKER_NAME, { applicationId, kind, returnRoute });
  try {
    return await services.filePickers.takePhoto();
  } finally {
    localState.setValue(MARKER_NAME, undefined);
  }
}

/** Collects the photo of a capture that a restart interrupted, and sends the user back to where it was requested. */
export async function recoverInterruptedPhoto({ localState, services, recoveredPhoto, externalTargets }) {
  const marker = localState.getValue(MARKER_NAME);
  if (!marker) return;
  localState.setValue(MARKER_NAME, undefined);

  const file = await services.filePickers.getPendingPhoto();
  if (!file) return;
  recoveredPhoto.setState({ applicationId: marker.applicationId, kind: marker.kind, file });
  externalTargets.post({ type: 'cameraRecovery', id: marker.applicationId, returnRoute: marker.returnRoute });
}
