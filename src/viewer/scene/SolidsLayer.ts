import type {
  CustomLayerInterface,
  CustomRenderMethodInput,
  MapLibreMap
} from 'maplibre-gl'
import { DirectionalLight, HemisphereLight, Scene, WebGLRenderer } from 'three'

import { tellApp } from './app'
import { createDecoders, type Decoders } from './decoders'
import type { Drawing, DrawingContext } from './Drawing'
import { drawModel } from './drawModel'
import { drawPoints } from './drawPoints'
import { drawTileSet } from './drawTileSet'
import { Frame } from './Frame'
import type { SceneSolid } from './protocol'

const draw = (shown: SceneSolid, context: DrawingContext): Drawing => {
  const { solid } = shown
  if (solid.kind === 'pointcloud') return drawPoints(shown, solid, context)
  return solid.kind === 'model'
    ? drawModel(shown, solid, context)
    : drawTileSet(shown, solid, context)
}

const daylight = (): Scene => {
  const sky = new HemisphereLight('#ffffff', '#404040', 1.3)
  const sun = new DirectionalLight('#ffffff', 1.2)
  sky.position.set(0, 0, 1)
  sun.position.set(-0.6, -0.35, 0.9)
  return new Scene().add(sky, sun)
}

/** Draws all solids into the map's own canvas, so that they and the terrain hide each other. */
export class SolidsLayer implements CustomLayerInterface {
  readonly id = 'solids'
  readonly type = 'custom'
  readonly renderingMode = '3d'

  private readonly scene = daylight()
  private readonly drawings = new Map<string, Drawing>()
  private readonly frame: Frame
  private readonly renderer: WebGLRenderer
  private readonly decoders: Decoders
  private solids: SceneSolid[] = []

  constructor(private readonly map: MapLibreMap) {
    const canvas = map.getCanvas()
    const context = canvas.getContext('webgl2') ?? undefined
    this.frame = new Frame(map)
    this.renderer = new WebGLRenderer({ canvas, context })
    this.renderer.autoClear = false
    this.decoders = createDecoders(this.renderer)
  }

  get isLoading(): boolean {
    return [...this.drawings.values()].some(drawing => drawing.isLoading())
  }

  /** Of the last frame. */
  get drawn(): { triangles: number; points: number } {
    const { triangles, points } = this.renderer.info.render
    return { triangles, points }
  }

  show(solids: SceneSolid[]): void {
    this.solids = solids
    for (const [id, drawing] of this.drawings) {
      if (solids.some(shown => shown.id === id)) continue
      this.scene.remove(drawing.object)
      drawing.dispose()
      this.drawings.delete(id)
    }
    for (const shown of solids)
      if (!this.drawings.has(shown.id)) this.add(shown)
    this.map.triggerRepaint()
  }

  render(gl: WebGL2RenderingContext, input: CustomRenderMethodInput): void {
    const { frame, renderer } = this
    frame.follow(input)
    for (const shown of this.solids)
      this.drawings.get(shown.id)?.prepare(shown, frame)
    renderer.resetState()
    renderer.setViewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight)
    renderer.render(this.scene, frame.camera)
  }

  private add(shown: SceneSolid): void {
    const drawing = draw(shown, {
      decoders: this.decoders,
      repaint: () => this.map.triggerRepaint(),
      fail: error =>
        tellApp({
          type: 'fault',
          solidId: shown.id,
          reason: error instanceof Error ? error.message : String(error)
        })
    })
    drawing.object.matrixAutoUpdate = false
    this.scene.add(drawing.object)
    this.drawings.set(shown.id, drawing)
  }
}
