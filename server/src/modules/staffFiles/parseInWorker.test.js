import assert from 'node:assert/strict';
import { it } from 'node:test';
import writeExcelFile from 'write-excel-file/node';
import { parseInWorker } from './parseInWorker.js';

const OPTIONS = { leaveTypes: [], today: '2026-06-01' };
const MEGABYTE = 1024 * 1024;
const TOO_LARGE = { status: 413, code: 'too_large' };

it("keeps a refusal's status, code and details", async () => {
  const bytes = Buffer.from('Email\n"a@example.com');

  await assert.rejects(parseInWorker(bytes, OPTIONS), {
    status: 400,
    code: 'unclosed_quote',
    details: { row: 2 },
  });
});

it('refuses a workbook that unpacks to more than maxBufferBytes', async () => {
  const bytes = await writeExcelFile([['Email'], ['a'.repeat(32 * MEGABYTE)]]).toBuffer();
  const memoryLimits = { maxHeapMb: 512, maxBufferBytes: 4 * MEGABYTE };

  await assert.rejects(parseInWorker(bytes, OPTIONS, memoryLimits), TOO_LARGE);
});

it('refuses a file whose cells exceed maxHeapMb', async () => {
  const bytes = Buffer.from(`Email${'\n'.repeat(MEGABYTE)}`);
  const memoryLimits = { maxHeapMb: 32, maxBufferBytes: 256 * MEGABYTE };

  await assert.rejects(parseInWorker(bytes, OPTIONS, memoryLimits), TOO_LARGE);
});
