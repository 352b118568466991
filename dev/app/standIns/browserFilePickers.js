const IMAGE_TYPES = 'image/jpeg,image/png';

function chooseFile(acceptedTypes) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.hidden = true;

    function handleChoice() {
      const [blob] = input.files;
      input.remove();
      resolve(
        blob ? { uri: URL.createObjectURL(blob), mime: blob.type, sizeBytes: blob.size, name: blob.name, blob } : null,
      );
    }

    input.addEventListener('change', handleChoice);
    input.addEventListener('cancel', handleChoice);
    document.body.append(input);
    input.click();
  });
}

/** The camera, the gallery and the document picker all open the browser's file chooser. Files are sent unconverted. */
export const browserFilePickers = {
  takePhoto: () => chooseFile(IMAGE_TYPES),
  pickPhoto: () => chooseFile(IMAGE_TYPES),
  pickDocument: () => chooseFile(`application/pdf,${IMAGE_TYPES}`),
  getPendingPhoto: async () => null,
  deleteFile: (file) => URL.revokeObjectURL(file.uri),
};
