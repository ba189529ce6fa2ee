const OTHER_FILE_TYPE = { icon: 'file-outline', tone: 'neutral' };

// The first match wins: the types of spreadsheets and presentations contain "document" too.
const FILE_TYPES = [
  { pattern: /pdf/, icon: 'file-pdf-box', tone: 'danger' },
  { pattern: /^image\//, icon: 'file-image-outline', tone: 'primary' },
  { pattern: /spreadsheet|excel|csv/, icon: 'file-table-outline', tone: 'success' },
  { pattern: /presentation|powerpoint/, icon: 'presentation', tone: 'warning' },
  { pattern: /rfc822|outlook/, icon: 'email-outline', tone: 'info' },
  { pattern: /word|document|^text\//, icon: 'file-document-outline', tone: 'info' },
  { pattern: /zip|compressed/, icon: 'folder-zip-outline', tone: 'neutral' },
];

/** Returns the `icon` and `tone` that stand for a file of `mimeType`. */
export function getFileIcon(mimeType) {
  const { icon, tone } =
    FILE_TYPES.find(({ pattern }) => pattern.test(mimeType)) ?? OTHER_FILE_TYPE;
  return { icon, tone };
}

/** Returns "Price list 2027" for "Price_list_2027.pdf". */
export function suggestTitle(fileName) {
  return fileName.replace(/(.)\.\w{1,5}$/, '$1').replaceAll('_', ' ');
}
