import { errorCodes, pick } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

const getCachePath = fileName => `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${fileName}`;

function shareFile(path, mimeType) {
  return Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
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
    const response = await ReactNativeBlobUtil.config({ path }).fetch('GET', url, headers);
    const { status } = response.info();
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
