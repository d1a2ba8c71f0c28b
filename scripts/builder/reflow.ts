import { LEAFLET_START, type Prose } from '@/services/catalogue/documents';

const BULLET = /^[-–−•▪◦●➢*]/;
const NUMBERED = /^\d{1,2}[.)]\s/;
const NUMBERED_SECTION =
  /^(\d\.\s*(Che cos|Cos|Prima di|Come|Possibili|Contenuto|Altre informazioni)|5\.\s?\d\.?\s+(Propriet|Dati preclinici))/i;
const NAMED_SECTION =
  /^(Avvertenze e precauzioni|Altri medicinali e |Gravidanza(,| e) allattamento|Guida di veicoli e )/;
const CAPITALS = /^[A-ZÀ-Ù][A-ZÀ-Ù'’, ]{5,}$/;
const MAX_HEADING_LENGTH = 100;
/** A line shorter than this ended because its author ended it, not because the page did. */
const FULL_LINE_LENGTH = 70;

// PDFs set in the Symbol font leave private-use characters, which a phone draws as boxes.
const SYMBOLS: [RegExp, string][] = [
  [/[\uf0a7\uf0b7\uf0d8\uf0fc]/g, '•'],
  [/\uf02d/g, '-'],
  [/\uf0b0/g, '°'],
  [/\uf0d2/g, '®'],
];

function isHeading(line: string, previous = '', next = ''): boolean {
  if (line.length > MAX_HEADING_LENGTH || LEAFLET_START.test(line)) return false;
  // Section titles in a row are the table of contents.
  if (NUMBERED_SECTION.test(line)) return !NUMBERED_SECTION.test(next);
  // A file can hold a leaflet for each strength, and its second line says which.
  return LEAFLET_START.test(previous) || NAMED_SECTION.test(line) || CAPITALS.test(line);
}

function continues(previous: string, line: string): boolean {
  // A lone number is a page number or a cell of a dose table: it is neither joined nor dropped.
  if (BULLET.test(line) || NUMBERED.test(line) || /^\d+$/.test(line)) return false;
  return (
    previous.length >= FULL_LINE_LENGTH && (/^[a-zà-ù]/.test(line) || !/[.:;!?]$/.test(previous))
  );
}

/** Turns text with a PDF's hard line breaks into paragraphs. It never drops a word. */
export function reflow(text: string): Prose {
  const legible = SYMBOLS.reduce(
    (result, [from, to]) => result.replace(from, to),
    text.normalize(),
  );
  const lines = legible
    .split(/\r\n?|\n/)
    .map((line, index, all) => ({ text: line.trim(), followsGap: !all[index - 1]?.trim() }))
    .filter((line) => line.text !== '');

  const paragraphs: string[] = [];
  const headings: number[] = [];
  lines.forEach(({ text: line, followsGap }, index) => {
    const previous = lines[index - 1]?.text;
    const last = paragraphs.length - 1;
    if (isHeading(line, previous, lines[index + 1]?.text)) {
      headings.push(paragraphs.length);
      paragraphs.push(line);
    } else if (!followsGap && headings.at(-1) !== last && continues(previous, line)) {
      paragraphs[last] += ` ${line}`;
    } else {
      paragraphs.push(line);
    }
  });
  return { paragraphs, headings };
}
