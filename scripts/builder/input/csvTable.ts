import { CsvError, parse } from 'csv-parse/sync';
import { decode } from 'iconv-lite';
import { InputError, readingAt } from '@/scripts/support/command';
import { collapseSpaces, fold } from '@/utils/text';
import { readBytes } from './files';

const SEPARATORS = [';', ',', '\t'];
const HEADER_SEARCH_ROWS = 20;

export interface TableLayout<Column extends string> {
  encoding: 'utf-8' | 'windows-1252';
  /** Each column's headings, in any edition. A final "*" stands for whatever follows. */
  columns: Record<Column, string[]>;
}

export type Cells<Column extends string> = Record<Column, string>;

function comparable(heading: string): string {
  return fold(heading).replace(/[^a-z0-9]/g, '');
}

function positionOf(headings: string[], cells: string[]): number {
  return cells
    .map(comparable)
    .findIndex((cell) =>
      headings.some((heading) =>
        heading.endsWith('*') ? cell.startsWith(comparable(heading)) : cell === comparable(heading),
      ),
    );
}

function eachRecord(
  text: string,
  options: { delimiter: string; to?: number; from?: number; skip_records_with_error?: boolean },
  visit: (cells: string[], line: number) => void,
): void {
  parse(text, {
    ...options,
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    on_record: (cells: string[], { lines }) => {
      visit(cells, lines);
      return null;
    },
  });
}

/** The header is the row near the top that names the most columns, whatever the separator. */
function findHeader(text: string, columns: string[][]) {
  let best = { delimiter: SEPARATORS[0], record: 0, line: 1, cells: [''], missing: columns };
  for (const delimiter of SEPARATORS) {
    if (best.missing.length === 0) break;
    let record = 0;
    const options = { delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    eachRecord(text, options, (cells, line) => {
      record += 1;
      const missing = columns.filter((headings) => positionOf(headings, cells) === -1);
      if (missing.length < best.missing.length) best = { delimiter, record, line, cells, missing };
    });
  }
  return best;
}

function checkWidth(cells: string[], headerCells: string[]): void {
  const width = headerCells.findLastIndex((heading) => heading.trim() !== '') + 1;
  const problem = `${cells.length} cells where the header has ${width}`;
  if (cells.length < width) throw new InputError(`${problem}: the row is cut off`);
  if (cells.slice(headerCells.length).some((cell) => cell.trim() !== '')) {
    throw new InputError(`${problem}: a cell holds the separator without quotes`);
  }
}

export function openTable<Column extends string>(file: string, layout: TableLayout<Column>) {
  const text = decode(readBytes(file), layout.encoding).replace(/\r\n?/g, '\n');
  const columns = Object.entries(layout.columns) as [Column, string[]][];
  const header = findHeader(text, Object.values(layout.columns));
  if (header.missing.length > 0) {
    const names = header.missing.map(([name]) => `"${name.replace('*', '')}"`).join(', ');
    throw new InputError(
      `${file}, line ${header.line}: missing column ${names} (read as ${layout.encoding}, separated by semicolons, commas or tabs)`,
    );
  }

  const positions = columns.map(
    ([column, names]) => [column, positionOf(names, header.cells)] as const,
  );
  const named = (cells: string[]) =>
    Object.fromEntries(
      positions.map(([column, position]) => [column, collapseSpaces(cells[position])]),
    ) as Cells<Column>;

  return {
    headings: named(header.cells),
    headerLine: header.line,

    forEachRow(visit: (row: Cells<Column>) => void): void {
      let rows = 0;
      try {
        eachRecord(text, { delimiter: header.delimiter, from: header.record + 1 }, (cells, line) =>
          readingAt(`${file}, line ${line}`, () => {
            checkWidth(cells, header.cells);
            visit(named(cells));
            rows += 1;
          }),
        );
      } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new InputError(`${file}, line ${error.lines}: cut off or damaged (${error.message})`);
      }
      if (rows === 0)
        throw new InputError(`${file}, line ${header.line}: cut off after the header`);
    },

    /** A cut inside the last cell leaves a row that looks whole: only what is absent shows it. */
    checkNotCutOff(absent: number, expected: number): void {
      if (text.endsWith('\n') || absent <= expected / 100) return;
      throw new InputError(
        `${file}, line ${text.split('\n').length}: cut off in mid-line, lacking ${absent} codes that the register uses`,
      );
    },
  };
}
