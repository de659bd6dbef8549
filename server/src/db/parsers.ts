import pg from 'pg';

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTime: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

/** Makes both drivers give the same values: numbers for sums and counts, and ISO strings for times. */
export const VALUE_PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [TIMESTAMPTZ]: (text) => parseTime(text).toISOString(),
};
