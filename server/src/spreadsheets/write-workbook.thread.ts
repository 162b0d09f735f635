import writeExcelFile, { type CellObject } from 'write-excel-file/node';

interface Column {
  heading: string;
  /** The values of a `euros` column are in cents. */
  kind: 'text' | 'count' | 'euros';
  /** In characters. */
  width?: number;
}

type Row = (string | number | null)[];

export interface Sheet {
  /** At most 31 characters. */
  name: string;
  columns: Column[];
  /** Or their JSON, straight from PostgreSQL, which spares the event loop parsing and copying. */
  rows: Row[] | string;
  /** A last row, in bold. */
  total?: Row;
}

const cells: Record<Column['kind'], (value: string | number) => CellObject> = {
  text: (value) => ({ type: String, value: String(value), format: '@' }),
  count: (value) => ({ type: Number, value: Number(value), format: '#,##0' }),
  euros: (cents) => ({ type: Number, value: Number(cents) / 100, format: '[$€-410]#,##0.00' }),
};

const bold = { fontWeight: 'bold' } as const;

export default function write(sheets: Sheet[]): Promise<Uint8Array> {
  return writeExcelFile(sheets.map(layOut)).toBuffer();
}

function layOut({ name, columns, rows, total }: Sheet) {
  const headings = columns.map(({ heading, kind }): CellObject => ({
    ...cells.text(heading),
    ...bold,
    align: kind === 'text' ? 'left' : 'right',
  }));
  const toCells = (row: Row) =>
    columns.map(({ kind }, index) => {
      const value = row[index] ?? null;
      return value === null ? null : cells[kind](value);
    });
  const body: Row[] = typeof rows === 'string' ? JSON.parse(rows) : rows;
  const totals = total ? [toCells(total).map((cell) => cell && { ...cell, ...bold })] : [];

  return {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ width = 18 }) => ({ width })),
    data: [headings, ...body.map(toCells), ...totals],
  };
}
