const formatterByFractionDigits = new Map();

/** "2,418" */
export function formatNumber(value, maximumFractionDigits = 0) {
  if (!formatterByFractionDigits.has(maximumFractionDigits)) {
    formatterByFractionDigits.set(
      maximumFractionDigits,
      new Intl.NumberFormat(undefined, { maximumFractionDigits }),
    );
  }
  return formatterByFractionDigits.get(maximumFractionDigits).format(value);
}

/** "1 contact" or "2,418 contacts" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `ratio` 0.57 becomes "57%". */
export function formatPercent(ratio) {
  return `${formatNumber(ratio * 100)}%`;
}

/** "512 bytes", "48 KB" or "2.4 MB" */
export function formatFileSize(byteCount) {
  if (byteCount < 1024) {
    return formatCount(byteCount, 'byte');
  }
  const kilobytes = byteCount / 1024;
  return kilobytes < 1024
    ? `${formatNumber(kilobytes)} KB`
    : `${formatNumber(kilobytes / 1024, 1)} MB`;
}
