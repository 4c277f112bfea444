import type { FormatterModule } from 'i18next';

let countFormat: Intl.NumberFormat | undefined;

/** Has every plural's `count` written as this locale writes figures, such as "1.204 Abfahrten". */
export function writeCountsAs(tag: string): void {
  countFormat = new Intl.NumberFormat(tag);
}

/** A count goes in as a number, since it picks the plural. Other figures arrive as text, from formats.ts. */
export const countFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, _language, options) =>
    countFormat && options?.interpolationkey === 'count' ? countFormat.format(value) : value,
};
