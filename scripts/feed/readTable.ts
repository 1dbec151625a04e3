import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import type { z } from 'zod';

import { createRowError, FeedError } from './feedError';
import type { FeedFiles } from './unzipFeed';

export type Feed = {
  files: FeedFiles;
  onProgress(message: string): void;
  onWarning(message: string): void;
};

export type Table<Schema extends z.ZodObject> = { fileName: string; schema: Schema };

/** A fault in the row being read. `readTable` adds the file name and row number. */
export class RowError extends Error {}

const PROGRESS_ROW_INTERVAL = 500_000;

function readText({ files }: Feed, fileName: string): string {
  const content = files.get(fileName);
  if (!content) throw new FeedError(`${fileName} is missing from the zip.`);
  if (!isUtf8(content)) {
    const rowNumber = content.toString().split('\uFFFD', 1).join('').split('\n').length;
    throw createRowError(fileName, rowNumber, 'the text is not UTF-8, which GTFS requires.');
  }
  return content.toString();
}

/** Returns the index of each of the schema's columns, or -1 for an absent optional column. */
function findColumns(schema: z.ZodObject, cells: string[]): [string, number][] {
  const header = cells.map((cell) => cell.trim().toLowerCase());
  if (header.some((column) => column.includes('\r')))
    throw new RowError('lines end in CR, expected LF or CRLF.');
  return Object.entries<z.ZodType>(schema.shape).map(([column, columnSchema]) => {
    const index = header.indexOf(column);
    if (index !== header.lastIndexOf(column)) throw new RowError(`column ${column} appears twice.`);
    if (index === -1 && !columnSchema.safeParse('').success) {
      const headerText = JSON.stringify(header.join(',').slice(0, 120));
      throw new RowError(`column ${column} is missing from the comma-separated header ${headerText}.`);
    }
    return [column, index];
  });
}

function parseRow<Schema extends z.ZodObject>(schema: Schema, columns: [string, number][], cells: string[]) {
  const values: Record<string, string> = {};
  for (const [column, index] of columns) values[column] = index === -1 ? '' : (cells[index]?.trim() ?? '');
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const column = String(issue?.path[0]);
  throw new RowError(
    `${column} is ${JSON.stringify(values[column]?.slice(0, 60))}, expected ${issue?.message}.`,
  );
}

/** Validates each row of a CSV file and passes it to `onRow`, which can throw a `RowError`. */
export function readTable<Schema extends z.ZodObject>(
  feed: Feed,
  { fileName, schema }: Table<Schema>,
  onRow: (row: z.output<Schema>, rowNumber: number) => void,
): void {
  let header: { columns: [string, number][]; cellCount: number } | undefined;
  let rowNumber = 0;

  function readRow({ data: cells, errors }: Papa.ParseStepResult<string[]>) {
    rowNumber++;
    if (rowNumber % PROGRESS_ROW_INTERVAL === 0) feed.onProgress(`  ${fileName}: ${rowNumber} rows read`);
    if (errors[0]) throw new RowError(`${errors[0].message}.`);
    const lastValueIndex = cells.findLastIndex((cell) => cell.trim() !== '');
    if (lastValueIndex === -1) return;

    if (!header) {
      header = { columns: findColumns(schema, cells), cellCount: cells.length };
    } else if (lastValueIndex >= header.cellCount) {
      throw new RowError(
        `${cells.length} values for ${header.cellCount} columns. Quote any value with a comma.`,
      );
    } else {
      onRow(parseRow(schema, header.columns, cells), rowNumber);
    }
  }

  const text = readText(feed, fileName);
  feed.onProgress(`Reading ${fileName}`);
  try {
    // Values are trimmed, so splitting on LF also reads CRLF and mixed line endings.
    // Fast mode splits the whole file into lines at once, which raises the peak memory.
    Papa.parse<string[]>(text, { delimiter: ',', newline: '\n', fastMode: false, step: readRow });
  } catch (error) {
    throw error instanceof RowError ? createRowError(fileName, rowNumber, error.message) : error;
  }
}

export function readOptionalTable<Schema extends z.ZodObject>(
  feed: Feed,
  table: Table<Schema>,
  onRow: (row: z.output<Schema>) => void,
): void {
  if (feed.files.has(table.fileName)) readTable(feed, table, onRow);
}

/** Stores a row under its primary key. */
export function addUniqueRow<Row>(rows: Map<string, Row>, column: string, id: string, row: Row): void {
  if (rows.has(id)) throw new RowError(`${column} "${id}" is a duplicate.`);
  rows.set(id, row);
}

/** Resolves a foreign key. */
export function getReferencedRow<Row>(
  rows: Map<string, Row>,
  column: string,
  id: string,
  fileName: string,
): Row {
  const row = rows.get(id);
  if (row === undefined) throw new RowError(`${column} "${id}" is not in ${fileName}.`);
  return row;
}
