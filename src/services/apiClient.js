import { assertApiResponse } from '@hourwell/domain/apiResponse';
import axios, { AxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const DOWNLOAD_ERROR_CODES = { 401: 'invalid_token', 403: 'forbidden', 404: 'not_found' };

/** `status` is undefined when no reply of the API arrived. */
export class ApiError extends Error {
  constructor({ code, message = code, details = {}, status }) {
    super(message);
    Object.assign(this, { code, details, status });
  }
}

function throwTransportError({ code, message }) {
  throw new ApiError({ code: code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable', message });
}

function parseResponse({ status, data }) {
  if (status >= 300) {
    throw new ApiError({ code: 'unknown', ...data.error, status });
  }
  return status === 204 ? null : data;
}

export function createApiClient({ apiUrl, httpAdapter, files }, session) {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // Without strict parsing, a truncated body would be returned as a string.
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    validateStatus: null,
  });
  http.interceptors.response.use(response => {
    assertApiResponse(Object.keys(response.headers));
    return response;
  });
  const getToken = () => session.store.getState().token;
  const buildHeaders = token => (token ? { Authorization: `Bearer ${token}` } : {});
  let readDelay = Promise.resolve();

  async function sendRequest({ token = getToken(), headers, ...config }) {
    const response = await http
      .request({ ...config, headers: { ...headers, ...buildHeaders(token) } })
      .catch(throwTransportError);

    if (response.data?.error?.code === 'invalid_token' && token && token === getToken()) {
      await session.clear();
    }
    return parseResponse(response);
  }

  /** Delays every GET request until `promise` resolves. Writes are never delayed. */
  function delayReadsUntil(promise) {
    readDelay = promise;
  }

  async function get(url, params, config) {
    await readDelay;
    return sendRequest({ method: 'get', url, params, ...config });
  }

  /** Posts `fields` as multipart data. `fields.file` is a result of `files.pickFile`. */
  function upload(url, fields) {
    const data = new FormData();
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .forEach(([name, value]) => data.append(name, value));
    const headers = { 'Content-Type': 'multipart/form-data' };
    return sendRequest({ method: 'post', url, data, headers, timeout: UPLOAD_TIMEOUT_MS });
  }

  /** Downloads a file into the phone's share sheet, or into the browser's downloads. */
  async function download(url, { params, fileName, mimeType }) {
    const headers = buildHeaders(getToken());
    const status = await files
      .shareDownload({ url: http.getUri({ url, params }), headers, fileName, mimeType })
      .catch(throwTransportError);
    if (status !== 200) {
      throw new ApiError({ code: DOWNLOAD_ERROR_CODES[status] ?? 'unknown', status });
    }
  }

  return {
    get,
    post: (url, data, config) => sendRequest({ method: 'post', url, data, ...config }),
    put: (url, data) => sendRequest({ method: 'put', url, data }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: url => sendRequest({ method: 'delete', url }),
    upload,
    download,
    delayReadsUntil,
  };
}
