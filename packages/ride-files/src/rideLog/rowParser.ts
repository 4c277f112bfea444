import { rangeFault } from '../quantities';
import { RideFileError, quoted, type RefusalCode } from '../rideFileError';
import { COLUMNS, COLUMN_NAMES, FILLED_TOGETHER, SLOT, type ColumnName } from './columns';
import { toColumnName, type Header } from './header';

/** Digits of a Unix time in milliseconds. */
const TIME_DIGITS = 13;

/** Turns a line's cells into numbers by `SLOT`, or null for a line with no data. The array is reused. */
type RowParser = (cells: string[], line: number, isLastLine: boolean) => Float64Array | null;

const isBlank = (cell: string): boolean => cell.trim() === '';

function fail(line: number, cause: string, code: RefusalCode = 'badRow'): never {
  throw new RideFileError(code, cause, line);
}

function checkTime(cell: string, timeMs: number, line: number): void {
  const exponentAt = cell.search(/\de/i);
  if (exponentAt >= 0 && cell.slice(0, exponentAt + 1).replace(/\D/g, '').length < TIME_DIGITS) {
    fail(
      line,
      `time_ms ${quoted(cell)} was rounded by a spreadsheet. Format the column as a number and save again`,
      'badTime',
    );
  }
  if (rangeFault(timeMs, COLUMNS.time_ms) === null) return;
  const hint = rangeFault(timeMs * 1000, COLUMNS.time_ms) === null ? ': it looks like seconds' : '';
  fail(line, `time_ms ${quoted(cell)} is not Unix time in milliseconds${hint}`, 'badTime');
}

function checkGroups(row: Float64Array, line: number): void {
  for (const { names, slots } of FILLED_TOGETHER) {
    let emptyCount = 0;
    for (const slot of slots) if (Number.isNaN(row[slot])) emptyCount++;
    if (emptyCount === 0 || emptyCount === slots.length) continue;
    const empty = names.filter((name) => Number.isNaN(row[SLOT[name]]));
    fail(line, `${names.join(', ')} belong together, but there is no value for ${empty.join(', ')}`);
  }
}

export function createRowParser({ names, line: headerLine }: Header): RowParser {
  const columns = COLUMN_NAMES.filter((name) => names.includes(name)).map((name) => ({
    name,
    slot: SLOT[name],
    cellIndex: names.indexOf(name),
    range: COLUMNS[name],
  }));
  const timeIndex = names.indexOf('time_ms');
  const row = new Float64Array(COLUMN_NAMES.length).fill(NaN);
  let previousT = -Infinity;
  let decimalMark: string | null = null;

  // With both marks in one file, "1,234" could be a thousand times what it seems.
  function checkDecimalMark(mark: string, cell: string, name: ColumnName, line: number): void {
    decimalMark ??= mark;
    if (mark === decimalMark) return;
    fail(line, `${name} ${quoted(cell)} mixes decimal points and commas. Save it without thousands separators`);
  }

  function toNumber(cell: string, name: ColumnName, line: number): number {
    let value = Number(cell);
    if (Number.isNaN(value)) {
      // Some locales' spreadsheets write a true minus sign.
      value = Number(cell.replace(',', '.').replace('−', '-'));
      if (Number.isNaN(value)) {
        const hint = /\d[\s.,'’]\d{3}[\s.,'’]\d/.test(cell) ? '. Save it without thousands separators' : '';
        fail(line, `${name} ${quoted(cell.trim())} is not a number${hint}`);
      }
      if (cell.includes(',')) checkDecimalMark(',', cell, name, line);
    }
    if (decimalMark !== '.' && cell.includes('.')) checkDecimalMark('.', cell, name, line);
    return value;
  }

  function checkCellCount(cells: string[], line: number, isLastLine: boolean): void {
    if (cells.length >= names.length && cells.slice(names.length).every(isBlank)) return;
    const counts = `${cells.length} cell${cells.length > 1 ? 's' : ''} where the header has ${names.length}`;
    if (cells.length > names.length) fail(line, `${counts}. With decimal commas, separate the cells by semicolons`);
    if (isLastLine) fail(line, `the file is truncated: the last row has ${counts}`, 'damaged');
    fail(line, `the row has only ${counts}`);
  }

  return (cells, line, isLastLine) => {
    const timeCell = cells[timeIndex] ?? '';
    const timeMs = Number(timeCell);
    // Files that were joined end to end repeat their header.
    if (!timeMs && (cells.every(isBlank) || names.every((name, i) => name === toColumnName(cells[i] ?? '')))) {
      return null;
    }
    // A row of units under the header.
    if (line === headerLine + 1 && !cells.some((cell) => /^\W*\d/.test(cell))) return null;
    if (cells.length !== names.length) checkCellCount(cells, line, isLastLine);
    if (!timeMs && isBlank(timeCell)) fail(line, 'time_ms is empty');

    for (const { name, slot, cellIndex, range } of columns) {
      const cell = cells[cellIndex];
      const value = cell === '' ? NaN : toNumber(cell, name, line);
      if (cell === '' || (value === 0 && isBlank(cell))) {
        row[slot] = NaN;
        continue;
      }
      if (slot === SLOT.time_ms) checkTime(cell, value, line);
      const fault = rangeFault(value, range);
      if (fault) fail(line, `${name} ${quoted(cell.trim())} ${fault}`);
      row[slot] = value;
    }
    checkGroups(row, line);
    if (row[SLOT.time_ms] < previousT)
      fail(line, 'time_ms goes backwards. Sort the rows by time_ms, oldest first', 'notInTimeOrder');
    previousT = row[SLOT.time_ms];
    return row;
  };
}
