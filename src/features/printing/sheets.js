/** The label sheets by Avery code. The server has their exact geometry. */
const SHEETS = {
  L7160: { paper: 'A4', columnCount: 3, rowCount: 7, size: '63.5 × 38.1 mm' },
  L7163: { paper: 'A4', columnCount: 2, rowCount: 7, size: '99.1 × 38.1 mm' },
  L7159: { paper: 'A4', columnCount: 3, rowCount: 8, size: '64 × 33.9 mm' },
  5160: { paper: 'US Letter', columnCount: 3, rowCount: 10, size: '2⅝ × 1 in' },
  5163: { paper: 'US Letter', columnCount: 2, rowCount: 5, size: '4 × 2 in' },
};

const LETTER_PAPER_COUNTRIES = ['US', 'CA', 'MX'];

function getLabelCount(sheetCode) {
  return SHEETS[sheetCode].columnCount * SHEETS[sheetCode].rowCount;
}

// Object.keys would put the numeric codes first.
export const SHEET_OPTIONS = ['L7160', 'L7163', 'L7159', '5160', '5163'].map((code) => ({
  value: code,
  label: `Avery ${code}`,
  description: `${getLabelCount(code)} labels of ${SHEETS[code].size} on ${SHEETS[code].paper}`,
}));

export function getDefaultSheetCode(countryCode) {
  return LETTER_PAPER_COUNTRIES.includes(countryCode) ? '5160' : 'L7160';
}

export function countSheets(sheetCode, startPosition, printedCount) {
  return Math.ceil((startPosition - 1 + printedCount) / getLabelCount(sheetCode));
}

/** Returns the positions of a sheet, which count from 1, as an array per row. */
export function listPositionRows(sheetCode) {
  const { columnCount, rowCount } = SHEETS[sheetCode];
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_column, index) => rowIndex * columnCount + index + 1),
  );
}
