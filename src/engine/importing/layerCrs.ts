import type { SourceCrs } from '/engine/formats/types'
import type { Message } from '/errors/UserError'

/** What the user must be asked before a layer in this CRS can be placed. */
export const crsProblem = (crs: SourceCrs, source: string): Message | null => {
  if (crs === 'missing' || !('unknown' in crs)) return null
  return crs.unknown === null
    ? { key: 'importing.crsNeeded', values: { source } }
    : { key: 'importing.crsUnknown', values: { source, name: crs.unknown } }
}
