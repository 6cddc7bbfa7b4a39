import { UserError } from '/errors/UserError'

/** A zip of zipped Shapefiles is common. Anything deeper is refused. */
const MAX_ARCHIVE_DEPTH = 2

export const isZip = (head: Uint8Array): boolean =>
  head[0] === 0x50 && head[1] === 0x4b && (head[2] === 3 || head[2] === 5)

export const checkArchiveDepth = (source: string, depth: number): void => {
  if (depth >= MAX_ARCHIVE_DEPTH) {
    throw new UserError('files.zipTooDeep', {
      source,
      limit: MAX_ARCHIVE_DEPTH
    })
  }
}

/** Spreadsheets are zips too. One inside another archive is only a file of no known format. */
export const checkArchiveNames = (source: string, names: string[]): void => {
  if (source.includes('/')) return
  if (names.length === 0) throw new UserError('importing.emptyFile', { source })
  if (names.some(name => /^(xl\/workbook\.xml|content\.xml)$/.test(name))) {
    throw new UserError('files.spreadsheet', { source })
  }
}
