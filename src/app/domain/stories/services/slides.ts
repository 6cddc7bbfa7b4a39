import { v4 as uuid } from 'uuid'

import type { Layer } from '/app/domain/layers/models/Layer'
import {
  type ItemStore,
  projectItems
} from '/app/domain/projects/services/projectItems'
import {
  type Slide,
  SLIDE_KIND,
  slideSchema
} from '/app/domain/stories/models/Slide'
import type { Camera } from '/geo/camera'

const stored = projectItems(SLIDE_KIND, slideSchema)

/** Lists them in the story's order. */
export const slideStore: ItemStore<Slide> = {
  ...stored,
  list: async projectId =>
    (await stored.list(projectId)).sort((a, b) => a.order - b.order)
}

/** The layers that a slide can show or hide, top first. */
export const mapLayersOf = (layers: Layer[]): Layer[] =>
  layers.filter(({ table }) => table?.geometryFamily !== 'none').reverse()

/** Follows `slides`, and shows the map as it is. */
export const nextSlide = (
  slides: Slide[],
  camera: Camera,
  layers: Layer[]
): Slide => ({
  id: uuid(),
  order: (slides.at(-1)?.order ?? -1) + 1,
  title: '',
  body: '',
  camera,
  visibleLayerIds: mapLayersOf(layers)
    .filter(({ visible }) => visible)
    .map(({ id }) => id)
})

/** Numbers them all anew, since a merge may have brought two of the same order. */
export const moveSlide = (
  projectId: string,
  slides: Slide[],
  from: number,
  to: number
): Promise<void> => {
  const moved = [...slides]
  moved.splice(to, 0, ...moved.splice(from, 1))
  return slideStore.save(
    projectId,
    ...moved.map((slide, order) => ({ ...slide, order }))
  )
}
