import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError, TooLargeError } from '../../errors.js';

const WORKER_URL = new URL('./parsingWorker.js', import.meta.url);
const MEMORY_LIMITS = { maxHeapMb: 512, maxBufferBytes: 256 * 1024 * 1024 };

/**
 * Runs `parseStaffFile` in a thread with limited memory. Decoding a large CSV file would block the
 * event loop for seconds, and a small workbook can unpack to gigabytes.
 */
export async function parseInWorker(bytes, options, memoryLimits = MEMORY_LIMITS) {
  const worker = new Worker(WORKER_URL, {
    workerData: { bytes, options, maxBufferBytes: memoryLimits.maxBufferBytes },
    resourceLimits: { maxOldGenerationSizeMb: memoryLimits.maxHeapMb },
  });
  const [{ file, refusal }] = await once(worker, 'message')
    .catch(throwWorkerError)
    .finally(() => worker.terminate());

  if (refusal) {
    throw Object.assign(new ApiError(), refusal);
  }
  return file;
}

function throwWorkerError(error) {
  const message = 'The unpacked file exceeds the memory limit of an import.';
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new TooLargeError('too_large', message) : error;
}
