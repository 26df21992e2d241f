import { formatDate } from '@hourwell/domain/format';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Employee records span years, so their dates always name the year. */
export function formatRecordDate(date) {
  return formatDate(date, 'd MMM yyyy');
}

export function formatFileSize(t, sizeBytes) {
  return sizeBytes < MEGABYTE
    ? t('documents.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : t('documents.megabytes', { size: (sizeBytes / MEGABYTE).toFixed(1) });
}
