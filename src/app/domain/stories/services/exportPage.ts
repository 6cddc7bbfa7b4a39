import { strToU8 } from 'fflate'
import i18next from 'i18next'

import { listLayers } from '/app/domain/layers/services'
import { sizeText } from '/app/domain/offline/services/sizeText'
import type { Project } from '/app/domain/projects/models/Project'
import { readProject } from '/app/domain/projects/services'
import { UserError } from '/errors/UserError'
import { partOf, type WorkOptions } from '/libs/async/work'
import { pageFiles } from '/libs/pageFiles'
import { share } from '/libs/share'
import { t } from '/locales/translate'
import {
  BASEMAP_PART,
  DOCUMENT_PART,
  type PageDocument,
  type PageLayer
} from '/viewer/standalone/document'

import { MAX_PAGE_BYTES, PageParts } from './PageParts'
import { packerOf } from './pagePlan'
import { parseRichText } from './richText'
import { slideStore } from './slides'
import { tourStore } from './tours'

const NAMED_LAYERS = 3

interface Weight {
  name: string
  size: number
}

const tooLarge = (size: number, weights: Weight[]): UserError =>
  new UserError('stories.html.tooLarge', {
    size: sizeText(size),
    limit: sizeText(MAX_PAGE_BYTES),
    layers: [...weights]
      .sort((a, b) => b.size - a.size)
      .slice(0, NAMED_LAYERS)
      .map(weight => `${weight.name} (${sizeText(weight.size)})`)
      .join(', ')
  })

const describePage = async (
  project: Project,
  layers: PageLayer[]
): Promise<PageDocument> => ({
  title: project.name,
  view: { camera: project.camera },
  basemap: project.basemap === 'none' ? 'none' : 'world',
  layers,
  slides: (await slideStore.list(project.id)).map(
    ({ title, body, camera, visibleLayerIds }) => ({
      title,
      body: parseRichText(body),
      camera,
      visibleLayerIds
    })
  ),
  tours: await tourStore.list(project.id),
  language: {
    tag: i18next.language,
    texts: t('stories.page', { returnObjects: true, skipInterpolation: true })
  }
})

const packPage = async (
  project: Project,
  layerIds: string[],
  parts: PageParts,
  options: WorkOptions
): Promise<void> => {
  const { signal } = options
  await parts.addEmptyPage()
  if (project.basemap !== 'none') {
    const basemap = parts.own()
    await pageFiles.copy('basemap', basemap.path)
    await parts.addFile(BASEMAP_PART, basemap, partOf(options, 0, 0.1))
  }

  const layers = (await listLayers(project.id))
    .filter(({ id }) => layerIds.includes(id))
    .sort(
      (a, b) =>
        Number(b.id === project.basemap) - Number(a.id === project.basemap)
    )
  const packed: PageLayer[] = []
  const weights: Weight[] = []
  for (const [index, layer] of layers.entries()) {
    const before = parts.size
    const own = partOf(
      partOf(options, 0.1, 1),
      index / layers.length,
      (index + 1) / layers.length
    )
    const pageLayer = await packerOf(layer)?.(parts, own)
    if (pageLayer) packed.push(pageLayer)
    weights.push({ name: layer.name, size: parts.size - before })
  }

  const description = JSON.stringify(await describePage(project, packed))
  await parts.addBytes(DOCUMENT_PART, strToU8(description), { signal })
  if (!parts.fits) throw tooLarge(parts.size, weights)
}

/** Offers the project as one HTML file through the share sheet. Null if the user closed that. */
export const sharePage = async (
  projectId: string,
  layerIds: string[],
  options: WorkOptions = {}
): Promise<{ name: string; size: number } | null> => {
  const project = await readProject(projectId)
  const parts = new PageParts()
  try {
    await packPage(project, layerIds, parts, partOf(options, 0, 0.95))
    const name = `${project.name}.html`
    const path = await parts.join({ signal: options.signal })
    return (await share.file({ name, path }))
      ? { name, size: parts.size }
      : null
  } finally {
    await parts.discard()
  }
}
