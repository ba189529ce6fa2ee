import { crc32, deflateSync } from 'node:zlib';

const LOGO_SIZE = 256;
const LOGO_COLOR = [11, 106, 133];
const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

/** Returns a one-page PDF with a heading and lines of ASCII text. */
export function createPdfFile(fileName, heading, lines) {
  const showText = (text) => `(${text.replace(/[()\\]/g, '\\$&')}) Tj T*`;
  const content = [
    `BT 22 TL 72 760 Td /F1 20 Tf ${showText(heading)} T* /F1 11 Tf`,
    ...lines.map(showText),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new File([body, crossReferences, trailer], fileName, { type: 'application/pdf' });
}

function encodePngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length, 0);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Returns the opacity of a compass, a ring around a needle, at a point relative to its centre. */
function getCompassOpacity(x, y) {
  const ringDistance = Math.abs(Math.hypot(x, y) - 108) - 12;
  const needleDistance = (Math.abs(x + y) * 2.6 + Math.abs(x - y) - 110) / 4;
  return Math.min(1, Math.max(0, 0.5 - Math.min(ringDistance, needleDistance)));
}

/** Returns the logo of the seeded workspace as a PNG file. */
export function createLogoFile() {
  const bytes = [];
  for (let y = 0; y < LOGO_SIZE; y += 1) {
    bytes.push(0); // The row uses no filter.
    for (let x = 0; x < LOGO_SIZE; x += 1) {
      const opacity = getCompassOpacity(x - LOGO_SIZE / 2, y - LOGO_SIZE / 2);
      bytes.push(...LOGO_COLOR, Math.round(opacity * 255));
    }
  }
  // Width and height, then 8 bits per channel of RGBA.
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 6, 0, 0, 0]);
  header.writeUInt32BE(LOGO_SIZE, 0);
  header.writeUInt32BE(LOGO_SIZE, 4);
  const parts = [
    PNG_SIGNATURE,
    encodePngChunk('IHDR', header),
    encodePngChunk('IDAT', deflateSync(Buffer.from(bytes))),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ];
  return new File(parts, 'logo.png', { type: 'image/png' });
}
