import type { SourceCrs } from '/engine/formats/types'
import { UserError } from '/errors/UserError'
import { type CrsSource, resolveCrs } from '/geo/crs/resolve'

/** The CRS that a file describes, or else what the file calls it, for the user to choose. */
export const sourceCrsOf = async (source: CrsSource): Promise<SourceCrs> => {
  try {
    return await resolveCrs(source)
  } catch (error) {
    if (!(error instanceof UserError)) throw error
    return { unknown: String(error.values?.crs ?? '') }
  }
}
