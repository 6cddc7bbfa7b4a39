import { combineExtents } from '/geo/geometry/extent'
import type { Box } from '/geo/types'
import { DOCUMENT_PART, type PageDocument } from '/viewer/standalone/document'
import { readJsonPart } from '/viewer/standalone/files'
import { startPage } from '/viewer/standalone/start'

import type { NotebookDocument } from './document'
import { type Features, type StyledFeatures, styleLayer } from './styleLayer'

const WORLD: Box = [-180, -60, 180, 75]

const composePage = async (): Promise<PageDocument> => {
  const { title, basemap, camera, layers } =
    await readJsonPart<NotebookDocument>(DOCUMENT_PART)
  const styled: StyledFeatures[] = []
  for (const layer of layers)
    styled.push(
      await styleLayer(layer, await readJsonPart<Features>(layer.id), styled)
    )
  const bounds = combineExtents(styled.map(({ extent }) => extent)) ?? WORLD
  return {
    title,
    basemap,
    view: camera ? { camera } : { bounds },
    layers: styled.map(({ pageLayer }) => pageLayer),
    slides: [],
    tours: []
  }
}

// A saved page that some site embeds tells that site nothing.
void startPage(composePage()).then(map => {
  if (map && location.href === 'about:srcdoc')
    map.onSettle = camera => parent.postMessage(camera, '*')
})
