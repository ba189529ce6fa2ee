export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const IMPORT_EXTENSIONS = ['csv', 'xlsx', 'vcf'];
export const IMPORT_MIME_TYPES = ['text/csv', 'text/vcard', 'text/x-vcard', XLSX_MIME_TYPE];

export const ENCODING_OPTIONS = [
  { value: 'windows-1252', label: 'Western European', description: 'é, ü, ñ' },
  { value: 'windows-1250', label: 'Central European', description: 'ł, ř, ő' },
  { value: 'windows-1251', label: 'Cyrillic', description: 'д, ж, я' },
  { value: 'windows-1253', label: 'Greek', description: 'α, β, γ' },
  { value: 'windows-1254', label: 'Turkish', description: 'ğ, ı, ş' },
  { value: 'windows-1257', label: 'Baltic', description: 'ā, ė, ų' },
  { value: 'macintosh', label: 'Older Mac', description: 'Saved by Excel for Mac' },
];
