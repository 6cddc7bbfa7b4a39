import { checkZarrServer } from '/app/domain/rasters/services/remoteFiles'
import type { Source } from '/app/domain/sources/models/Source'
import type { Camera } from '/geo/camera'
import { http } from '/libs/http'
import { errorText } from '/locales/translate'

import { tileFetcher } from './fetchTiles'
import { tileInView } from './sampleTiles'
import { readSecret } from './secretHeaders'
import { bodyOf, isRefusal, isSilence } from './serverFaults'

export type SourceHealth =
  | { state: 'working' | 'silent' }
  | { state: 'refused' | 'failing'; reason: string }

const FIRST_BYTE = { offset: 0, length: 1 }

export const healthAfter = (error: unknown): SourceHealth =>
  isSilence(error)
    ? { state: 'silent' }
    : {
        state: isRefusal(error) ? 'refused' : 'failing',
        reason: errorText(error)
      }

/** Asks for one tile, or for the start of the file. The phone's map reports no status, so this is how a refusal is found. */
export const checkSource = async (
  source: Source,
  camera: Camera,
  signal?: AbortSignal
): Promise<SourceHealth> => {
  try {
    const { uri, tiles, raster } = source
    const secret = await readSecret(source)
    if (tiles)
      await tileFetcher({ uri, tiles }, secret)(
        tileInView(tiles, camera),
        signal
      )
    else if (raster?.format === 'Zarr')
      await checkZarrServer({ address: uri, secret, signal }, raster.part)
    else bodyOf(await http.get(uri, { secret, signal, range: FIRST_BYTE }))
    return { state: 'working' }
  } catch (error) {
    return healthAfter(error)
  }
}
