import type { CrsTable } from '/geo/crs/table'

/** The table is over a megabyte, so it loads on first use. */
export const loadCrsTable = async (): Promise<CrsTable> =>
  (await import('./tableData')).crsTable
