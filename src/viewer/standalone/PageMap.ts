import type { Camera } from '/geo/camera'
import type { Geometry } from '/geo/types'
import { type BrowserMap, createMap } from '/libs/map/createMap.web'
import { highlightSource } from '/libs/map/highlight'
import type {
  MapController,
  MapPress,
  MapSource,
  MapViewProps,
  Viewport
} from '/libs/map/types'

import type { PageDocument, PageLayer } from './document'
import { PageFeatures } from './PageFeatures'
import { currentScheme } from './theme'

const WORLD: Camera = { lon: 0, lat: 20, zoom: 1, pitch: 0, bearing: 0 }

/** The page's map, with the layers that are shown on it. */
export class PageMap {
  readonly controller: MapController
  readonly features = new Map<string, PageFeatures>()
  camera: Camera
  visibleIds: string[]
  onPress?: (press: MapPress) => void
  onSettle?: (camera: Camera) => void

  private readonly map: BrowserMap
  private viewport: Viewport | null = null
  private sources: MapSource[] = []
  private highlight: MapSource[] = []
  private drawing = 0

  constructor(
    host: HTMLElement,
    readonly page: PageDocument
  ) {
    const { view, layers } = page
    this.camera = 'camera' in view ? view.camera : WORLD
    this.visibleIds = layers
      .filter(({ visible }) => visible)
      .map(({ id }) => id)
    for (const { id, data, mapLayers } of layers)
      if (data.type === 'features')
        this.features.set(id, new PageFeatures(data, mapLayers))

    this.map = createMap(host, this.props())
    this.controller = this.map.controller
  }

  get shownLayers(): PageLayer[] {
    return this.page.layers.filter(({ id }) => this.visibleIds.includes(id))
  }

  showLayers(ids: string[]): void {
    this.visibleIds = ids
    void this.draw()
  }

  mark(geometry: Geometry | null): void {
    this.highlight = geometry ? [highlightSource(geometry)] : []
    this.update()
  }

  update(): void {
    this.map.update(this.props())
  }

  private props(): MapViewProps {
    return {
      initialCamera: this.camera,
      basemap: this.page.basemap,
      scheme: currentScheme(),
      sources: [...this.sources, ...this.highlight],
      onPress: press => this.onPress?.(press),
      onMove: viewport => {
        const crossesZoom =
          Math.floor(viewport.camera.zoom) < Math.floor(this.camera.zoom)
        this.camera = viewport.camera
        this.viewport = viewport
        // A flight that rises would otherwise show only the features that it started among.
        if (crossesZoom) void this.draw()
      },
      onSettle: viewport => {
        this.viewport = viewport
        this.onSettle?.(viewport.camera)
        void this.draw()
      }
    }
  }

  private async sourcesOf(
    { id, data, mapLayers: layers }: PageLayer,
    viewport: Viewport
  ): Promise<MapSource[]> {
    if (data.type === 'images') {
      return data.images.map(({ part, box }) => ({
        id: part,
        layers,
        data: { type: 'image', path: part, box }
      }))
    }
    if (data.type === 'archive') {
      const { part, content, tileSize } = data
      return [
        { id, layers, data: { type: 'archive', path: part, content, tileSize } }
      ]
    }
    const drawn = await this.features.get(id)?.drawnIn(viewport)
    return drawn ? [{ id, ...drawn }] : []
  }

  private async draw(): Promise<void> {
    const { viewport } = this
    if (!viewport) return
    const turn = ++this.drawing
    const sources = await Promise.all(
      this.shownLayers.map(layer => this.sourcesOf(layer, viewport))
    )
    if (turn !== this.drawing) return
    this.sources = sources.flat()
    this.update()
  }
}
