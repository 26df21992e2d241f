import { assertApiResponse } from '@hourwell/domain/apiResponse';
import { captureRef } from 'react-native-view-shot';

function startDownload(url, fileName) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export const files = {
  pickFile() {
    return new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('change', () => resolve(input.files[0]));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },

  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    assertApiResponse([...response.headers.keys()]);
    if (response.ok) {
      const objectUrl = URL.createObjectURL(await response.blob());
      startDownload(objectUrl, fileName);
      URL.revokeObjectURL(objectUrl);
    }
    return response.status;
  },

  async shareViewImage(viewRef, fileName) {
    startDownload(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), fileName);
  },
};
