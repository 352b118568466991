import { shareAsync } from 'expo-sharing';

import { getTemporaryFile } from './temporaryFiles';

export const sharing = {
  // The receiving app may read the file after the sheet closes, so it stays until the next start or sign-out.
  async sharePdf({ fileName, bytes }) {
    const file = getTemporaryFile(fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
