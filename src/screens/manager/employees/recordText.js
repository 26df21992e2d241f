const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(t, sizeBytes) {
  return sizeBytes < MEGABYTE
    ? t('documents.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : t('documents.megabytes', { size: (sizeBytes / MEGABYTE).toFixed(1) });
}
