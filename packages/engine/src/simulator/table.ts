/** The simulation's own time step. Sensors read between steps by interpolation. */
export const STEP_MS = 20;
export const STEP_S = STEP_MS / 1000;

/** One row of numbers per step, without an object for each of a day's million steps. */
export class Table {
  rows = 0;
  private values: Float32Array;

  constructor(
    private readonly columns: number,
    expectedRows = 4096,
  ) {
    this.values = new Float32Array(columns * expectedRows);
  }

  /** Adds a row of zeros and returns its number. */
  addRow(): number {
    if (this.rows * this.columns === this.values.length) {
      const grown = new Float32Array(this.values.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    return this.rows++;
  }

  get(row: number, column: number): number {
    return this.values[row * this.columns + column];
  }

  set(row: number, column: number, value: number): void {
    this.values[row * this.columns + column] = value;
  }

  get durationMs(): number {
    return (this.rows - 1) * STEP_MS;
  }

  at(elapsedMs: number, column: number): number {
    const position = elapsedMs / STEP_MS;
    const row = Math.min(Math.floor(position), this.rows - 2);
    const before = this.get(row, column);
    return before + (this.get(row + 1, column) - before) * (position - row);
  }
}
