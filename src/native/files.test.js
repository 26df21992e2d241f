import { API_RESPONSE_HEADER } from '@hourwell/domain/apiResponse';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { files } from './files';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' } },
}));

function createCompletedRequest(status, headers = { [API_RESPONSE_HEADER]: '1' }) {
  return Promise.resolve({ info: () => ({ status, headers }) });
}

function createStalledRequest() {
  let cancel;
  const request = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
  });
  return Object.assign(request, { cancel });
}

function shareDownload(request, fileName = 'payslip.pdf') {
  ReactNativeBlobUtil.config.mockReturnValue({ fetch: () => request });
  return files.shareDownload({ url: '/file', headers: {}, fileName, mimeType: 'application/pdf' });
}

afterEach(() => {
  Share.open.mockClear();
  jest.useRealTimers();
});

test.each([
  ['Contract #2.pdf', 'Contract%20%232.pdf'],
  ['100% résumé.pdf', '100%25%20r%C3%A9sum%C3%A9.pdf'],
  ['Review 1/2?.pdf', 'Review%201_2_.pdf'],
])('the file name "%s" is shared as %s', async (fileName, expectedName) => {
  await shareDownload(createCompletedRequest(200), fileName);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file:///cache/shared-files/${expectedName}` }),
  );
});

test('a refused download returns its status and is not shared', async () => {
  expect(await shareDownload(createCompletedRequest(403))).toBe(403);
  expect(Share.open).not.toHaveBeenCalled();
});

test("a captive portal's page is not shared", async () => {
  const request = createCompletedRequest(200, { 'Content-Type': 'text/html' });

  await expect(shareDownload(request)).rejects.toThrow(API_RESPONSE_HEADER);
  expect(Share.open).not.toHaveBeenCalled();
});

test('a stalled download times out', async () => {
  jest.useFakeTimers();
  const download = shareDownload(createStalledRequest());

  jest.runOnlyPendingTimers();

  await expect(download).rejects.toThrow('canceled');
});
