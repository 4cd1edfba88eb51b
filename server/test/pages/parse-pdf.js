import { inflateSync } from 'node:zlib';

const OBJECT_PATTERN = /^(\d+) 0 obj\n(.*?)\nendobj$/gms;

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, value]) => value);

function inflateStream(object) {
  const [, stream] = object.match(/\nstream\n(.*)\nendstream/s);
  return inflateSync(Buffer.from(stream, 'latin1')).toString('latin1');
}

/** The title, and the size, fill colors and searchable texts of each page, of a PDF that createPdf wrote. */
export function parsePdf(pdf) {
  const source = pdf.toString('latin1');
  const objects = new Map([...source.matchAll(OBJECT_PATTERN)].map(([, id, body]) => [id, body]));
  const followReference = (object, key) => objects.get(object.match(`/${key} (\\d+) 0 R`)[1]);

  /** Decodes the shown character codes through their font's ToUnicode map, as a viewer does. */
  function listTexts(page) {
    const content = inflateStream(followReference(page, 'Contents'));
    return [...content.matchAll(/BT \/(\w+) .*? <(\w+)> Tj/g)].map(([, fontName, codes]) => {
      const font = followReference(followReference(page, 'Resources'), fontName);
      const unicodeMap = inflateStream(followReference(font, 'ToUnicode'));
      const units = codes.replace(/../g, (code) => unicodeMap.match(`char <${code}> <(\\w+)>`)[1]);
      return new TextDecoder('utf-16be').decode(Buffer.from(units, 'hex'));
    });
  }

  const listFillColors = (page) =>
    listMatches(inflateStream(followReference(page, 'Contents')), /^(.+) scn$/gm).map((color) =>
      color.split(' ').map(Number),
    );

  const pages = listMatches(source.match(/\/Kids \[(.*?)\]/)[1], /(\d+) 0 R/g).map((id) =>
    objects.get(id),
  );
  return {
    title: pdf.toString().match(/xml:lang="x-default">(.*?)</)[1],
    pageSizes: pages.map((page) => page.match(/\/MediaBox \[0 0 (.*?)\]/)[1]),
    pageColors: pages.map(listFillColors),
    pageTexts: pages.map(listTexts),
  };
}
