import escapeHtml from 'escape-html';
import { PALETTES } from '@/constants/theme';
import type { Block, Printout } from './printout';

const { text: ink, grey, blue, amber, chip, tints } = PALETTES.light;

// System fonts, because iOS loads no local asset in the HTML that it prints.
const STYLE = `
@page { size: A4; margin: 14mm }
body { margin: 0; font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${ink} }
header { display: flex; justify-content: space-between; gap: 8mm; padding-bottom: 2mm; border-bottom: 2px solid ${blue}; color: ${blue}; font-weight: 600 }
header strong { color: ${amber} }
h1 { margin: 4mm 0 1mm; font-size: 17pt }
h2 { margin: 5mm 0 1.5mm; font-size: 12pt; color: ${blue} }
h3 { margin: 3mm 0 1mm; font-size: 10pt }
h2, h3 { break-after: avoid }
p, ul, dl { margin: 0 0 1.5mm }
p, td { white-space: pre-wrap; overflow-wrap: break-word }
ul { padding-left: 4mm; font-size: 8.5pt }
small { display: block; margin-bottom: 1.5mm; color: ${grey} }
dl { columns: 2; column-gap: 8mm }
dl div { display: flex; gap: 3mm; padding: 1mm 0; border-bottom: 1px solid ${chip}; break-inside: avoid }
dt { flex: 2; color: ${grey} }
dd { flex: 3; margin: 0 }
table { width: 100%; margin-top: 3mm; border-collapse: collapse; font-size: 8.5pt }
tr { break-inside: avoid }
th, td { padding: 1.2mm 2mm; border-bottom: 1px solid ${chip}; text-align: left; vertical-align: top }
th { background: ${tints.blue} }
td:first-child { font-weight: 600 }
td:last-child { min-width: 35mm; overflow-wrap: anywhere }
`;

/** The only way that text gets into the page. */
function element(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

function row(tag: 'th' | 'td', cells: string[]): string {
  return `<tr>${cells.map((cell) => element(tag, cell)).join('')}</tr>`;
}

const TEXT_TAGS = { heading: 'h2', subheading: 'h3', paragraph: 'p', caption: 'small' };

function blockHtml(block: Block): string {
  switch (block.kind) {
    case 'list':
      return `<ul>${block.lines.map((line) => element('li', line)).join('')}</ul>`;
    case 'fields':
      return `<dl>${block.fields.map(({ label, value }) => `<div>${element('dt', label)}${element('dd', value)}</div>`).join('')}</dl>`;
    case 'table':
      return `<table><thead>${row('th', block.columns)}</thead>${block.rows.map((cells) => row('td', cells)).join('')}</table>`;
    default:
      return element(TEXT_TAGS[block.kind], block.text);
  }
}

export function toHtml({ title, subtitle, origin, sampleWarning, blocks }: Printout): string {
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    element('title', title),
    `<style>${STYLE}</style></head><body>`,
    `<header>${element('span', origin)}${element('strong', sampleWarning ?? '')}</header>`,
    element('h1', title),
    element('p', subtitle),
    ...blocks.map(blockHtml),
    '</body></html>',
  ].join('\n');
}
