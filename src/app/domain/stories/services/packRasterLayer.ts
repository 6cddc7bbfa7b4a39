import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { rasterImages } from '/app/domain/rasters/services/pictures'
import { pictureSources } from '/app/domain/rasters/services/pictureSources'
import { rasterLegend } from '/app/domain/rasters/services/rasterLegend'
import { partOf, type WorkOptions } from '/libs/async/work'
import type { PageLayer } from '/viewer/standalone/document'

import type { PageParts } from './PageParts'

/** In pixels. Even noise of this size fits in a file. */
const MAX_IMAGE_SIDE = 2048

const legendOf = (layer: RasterLayer): PageLayer['legend'] => {
  const legend = rasterLegend(layer)
  if (!legend) return { entries: [] }
  const entries =
    legend.kind === 'ramp'
      ? [{ label: `${legend.low} – ${legend.high}`, colors: legend.colors }]
      : legend.classes.map(({ label, color }) => ({ label, colors: [color] }))
  return {
    title: legend.title === layer.name ? undefined : legend.title,
    entries: entries.map(entry => ({ ...entry, shape: 'area' }))
  }
}

/** Takes a raster of the device as a picture in its style, without its values. */
export const packRasterLayer = async (
  layer: RasterLayer,
  parts: PageParts,
  options: WorkOptions
): Promise<PageLayer> => {
  const { id, name, visible } = layer
  const pictures = await rasterImages(layer, MAX_IMAGE_SIDE, {
    signal: options.signal
  })
  const images = pictures.map(({ path, box }, index) => ({
    part: `${id}-${index}`,
    file: parts.own(path),
    box
  }))
  for (const { part, file } of images)
    await parts.addFile(part, file, partOf(options, 0.5, 1))

  return {
    id,
    name,
    visible,
    data: {
      type: 'images',
      images: images.map(({ part, box }) => ({ part, box }))
    },
    mapLayers: pictureSources(layer, pictures)[0]?.layers ?? [],
    legend: legendOf(layer)
  }
}
