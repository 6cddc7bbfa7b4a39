import { findFeaturesAt } from '/app/domain/drawing/services/findFeaturesAt'
import { rastersAt } from '/app/domain/rasters/models/RasterLayer'
import type { PanelName } from '/app/view/routes'
import type { MapPress } from '/libs/map/types'
import { toastError } from '/ui/Toast'

import { useOpenProject, useStage } from './stage/contexts'

const SHOWS_FEATURES: PanelName[] = ['feature', 'featureChoice', 'pixel']
/** Under any other panel the user is at work, and a stray tap must not lead away. */
const ALLOWS_TAPS: PanelName[] = [
  ...SHOWS_FEATURES,
  'layers',
  'layer',
  'style',
  'menu',
  'find',
  'observations'
]

export const useFeatureTap = (): ((press: MapPress) => void) => {
  const { map, panels } = useStage()
  const { layers } = useOpenProject()

  const answer = async (press: MapPress): Promise<void> => {
    const top = panels.entries.get().at(-1)
    if (top && !ALLOWS_TAPS.includes(top.name)) return
    const found = await findFeaturesAt(map, layers, press)
    if (panels.entries.get().at(-1) !== top) return
    if ('cluster' in found) return map.moveTo(found.cluster)

    panels.entries.set(
      panels.entries
        .get()
        .filter(({ name }) => name !== 'menu' && !SHOWS_FEATURES.includes(name))
    )
    const [first, second] = found.hits
    if (second) panels.open('featureChoice', { hits: found.hits })
    else if (first) panels.open('feature', first)
    // Over an aerial photo, a tap beside a feature must still just close its sheet.
    else if (
      !top?.name.startsWith('feature') &&
      rastersAt(layers, press.lonLat)[0]
    )
      panels.open('pixel', { lonLat: press.lonLat })
  }

  return press => void answer(press).catch(toastError)
}
