import { inflateSync } from 'node:zlib';

const STREAM_PATTERN = /\/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs;

/** Decodes a PDF literal string, which is Latin-1 or UTF-16BE with a byte order mark. */
function decodeString(literal) {
  const bytes = Buffer.from(literal.replace(/\\([()\\])/g, '$1'), 'latin1');
  return bytes[0] === 0xfe ? new TextDecoder('utf-16be').decode(bytes) : bytes.toString('latin1');
}

/** The title, and the size and replacement texts of each page, of a PDF that PDFKit wrote. */
export function parsePdf(pdf) {
  const source = pdf.toString('latin1');
  const pageContents = [...source.matchAll(STREAM_PATTERN)]
    .map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1')).toString('latin1'))
    .filter((content) => content.includes('/ActualText'));
  return {
    title: pdf.toString().match(/xml:lang="x-default">(.*?)</)[1],
    pageSizes: [...source.matchAll(/\/MediaBox \[0 0 (.*?)\]/g)].map(([, size]) => size),
    pageTexts: pageContents.map((content) =>
      [...content.matchAll(/\/ActualText \((.*?)\)\n>>/gs)].map(([, text]) => decodeString(text)),
    ),
  };
}
