import { CRS_ERROR_KEYS } from '/engine/jobs/types/importing'
import type { ReadCloud } from '/engine/jobs/types/scene'
import { UserError, withSource } from '/errors/UserError'
import type { Crs } from '/geo/types'
import { engine } from '/libs/engine'
import type { JobOptions } from '/libs/engine/types'

/** Gives the CRS that the user chooses after reading `problem`, or null. */
export type AskForCrs = (problem: UserError) => Promise<Crs | null>

export const readCloud = async (
  source: string,
  options: JobOptions<'readPointCloud'> & { isRemote?: boolean },
  askForCrs?: AskForCrs,
  crs?: Crs
): Promise<ReadCloud> => {
  const { isRemote } = options
  try {
    return await engine.run(
      'readPointCloud',
      [],
      { source, crs, isRemote },
      options
    )
  } catch (error) {
    if (!(error instanceof UserError && CRS_ERROR_KEYS.includes(error.key)))
      throw error
    const chosen = await askForCrs?.(withSource(error, source))
    if (!chosen) throw new UserError('scene.reason.noCrs')
    return readCloud(source, options, askForCrs, chosen)
  }
}
