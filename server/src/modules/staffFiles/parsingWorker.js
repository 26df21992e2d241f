// The entry point of the thread that `parseInWorker` starts.
import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../../errors.js';
import { parseStaffFile } from './parsing.js';

const MEMORY_CHECK_INTERVAL_MS = 10;
const { bytes, options, maxBufferBytes } = workerData;

// A workbook is unpacked into buffers, which `resourceLimits` does not cover.
setInterval(() => {
  if (process.memoryUsage().arrayBuffers > maxBufferBytes) {
    const error = new RangeError(`Buffers exceed maxBufferBytes (${maxBufferBytes}).`);
    throw Object.assign(error, { code: 'ERR_WORKER_OUT_OF_MEMORY' });
  }
}, MEMORY_CHECK_INTERVAL_MS).unref();

try {
  parentPort.postMessage({ file: await parseStaffFile(Buffer.from(bytes), options) });
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  // An error's class does not cross threads.
  parentPort.postMessage({ refusal: { ...error, message: error.message } });
}
