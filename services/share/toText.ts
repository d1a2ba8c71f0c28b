import type { Block, Printout } from './printout';

function linesOf(block: Block): string[] {
  switch (block.kind) {
    case 'list':
      return block.lines.map((line) => `- ${line}`);
    case 'fields':
      return block.fields.map(({ label, value }) => `${label}: ${value}`);
    case 'table':
      return block.rows.map((cells) => `- ${cells.filter(Boolean).join('; ')}`);
    case 'heading':
      return ['', block.text.toUpperCase()];
    default:
      return [block.text];
  }
}

/** The warning and the data date lead, so that shortening never cuts them. */
export function toText({ title, subtitle, origin, sampleWarning, blocks }: Printout): string {
  const opening = [sampleWarning, title, subtitle, origin].filter(Boolean);
  return [...opening, ...blocks.flatMap(linesOf)].join('\n');
}
