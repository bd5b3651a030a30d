const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** "2,000" or "1.5" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 task" or "2,000 tasks". Pass `plural` for an irregular noun. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "512 bytes", "184 KB" or "2.4 MB" */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KILOBYTE) return formatCount(sizeBytes, 'byte');
  const kilobytes = Math.round(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) return `${formatNumber(kilobytes)} KB`;
  return `${formatNumber(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
}
