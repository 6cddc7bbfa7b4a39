import type { TileSource } from '/app/domain/sources/models/TileLayer'
import type { Camera } from '/geo/camera'
import { errorText } from '/locales/translate'

import { tileFetcher } from './fetchTiles'
import { tileInView } from './sampleTiles'
import { readSecret } from './secretHeaders'
import { isRefusal, isSilence } from './serverFaults'

export type SourceHealth =
  | { state: 'working' | 'silent' }
  | { state: 'refused' | 'failing'; reason: string }

/** Asks for one tile. The phone's map reports no status, so this is how a refusal is found. */
export const checkSource = async (
  source: TileSource,
  camera: Camera,
  signal?: AbortSignal
): Promise<SourceHealth> => {
  try {
    await tileFetcher(source, await readSecret(source))(
      tileInView(source.tiles, camera),
      signal
    )
    return { state: 'working' }
  } catch (error) {
    if (isSilence(error)) return { state: 'silent' }
    return {
      state: isRefusal(error) ? 'refused' : 'failing',
      reason: errorText(error)
    }
  }
}
