import { assertApiResponse } from '@hourwell/domain/apiResponse';
import { errorCodes, pick } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|]/g;

// On Android, react-native-share's FileProvider serves no private directory but the cache.
function getCachePath(fileName) {
  const safeFileName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '_');
  return `${ReactNativeBlobUtil.fs.dirs.CacheDir}/shared-files/${safeFileName}`;
}

/** Returns the HTTP status. */
async function downloadFile(url, headers, path) {
  const request = ReactNativeBlobUtil.config({ path }).fetch('GET', url, headers);
  // On Android, the library sets no read timeout for a download to a file.
  const timer = setTimeout(() => request.cancel(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = (await request).info();
    assertApiResponse(Object.keys(response.headers));
    return response.status;
  } finally {
    clearTimeout(timer);
  }
}

function shareFile(path, mimeType) {
  // encodeURI would keep a "#", which ends the URL's path.
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return Share.open({ url: `file://${encodedPath}`, type: mimeType, failOnCancel: false });
}

export const files = {
  /** Returns a value with a `name` that FormData can upload, or null when the user cancels. */
  async pickFile() {
    try {
      const [{ uri, name, type }] = await pick();
      return { uri, name, type: type ?? 'application/octet-stream' };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  /** Downloads `url` and opens the share sheet on success. Returns the HTTP status. */
  async shareDownload({ url, headers, fileName, mimeType }) {
    const path = getCachePath(fileName);
    const status = await downloadFile(url, headers, path);
    if (status === 200) {
      await shareFile(path, mimeType);
    }
    return status;
  },

  async shareViewImage(viewRef, fileName) {
    const path = getCachePath(fileName);
    const image = await captureRef(viewRef, { format: 'png', result: 'base64' });
    await ReactNativeBlobUtil.fs.writeFile(path, image, 'base64');
    await shareFile(path, 'image/png');
  },
};
