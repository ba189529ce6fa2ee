const CHARACTERS_BY_ENTITY = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' };

function decodeEntity(entity, name, codePoint) {
  return codePoint
    ? String.fromCodePoint(Number(codePoint))
    : (CHARACTERS_BY_ENTITY[name] ?? entity);
}

function formatLink(_element, url, label) {
  return url.includes(label) ? label : `${label} (${url})`;
}

/** Returns the text of HTML that the rich-text editor wrote. It is no parser for received mail. */
export function convertHtmlToText(html) {
  return html
    .replace(/\s*\n\s*/g, '')
    .replace(/<a [^>]*?href="([^"]*)"[^>]*>(.*?)<\/a>/g, formatLink)
    .replace(/<br ?\/?><\/(p|div)>/g, '</$1>')
    .replace(/(^|[^>])<(?:p|div|ul|ol)>/g, '$1\n')
    .replace(/<li[^>]*>/g, '• ')
    .replace(/<br ?\/?>|<\/(?:p|div|li|h\d)>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&(?:(\w+)|#(\d{1,6}));/g, decodeEntity)
    .trim();
}
