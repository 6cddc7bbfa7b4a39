import { createRef, type ReactNode, type RefObject } from 'react'

import type { LonLat } from '/geo/types'
import type {
  MapController,
  MapInsets,
  MapPress,
  MapSource,
  Viewport
} from '/libs/map/types'
import { createSignal, type Signal } from '/ui/signal'

import { createPanelStack, type PanelStack } from './panelStack'

/** From the bottom of the map to the top. */
export const SLOTS = [
  'basemap',
  'layers',
  'highlight',
  'position',
  'tools'
] as const
export type Slot = (typeof SLOTS)[number]

/** Within a slot, a lower `order` is drawn first; equal ones keep their places. */
export type OrderedSource = MapSource & { order?: number }

export interface Presentation {
  /** Null leaves the layers as the project has them. */
  visibleLayerIds: string[] | null
}

type Contributions<Value> = Signal<Record<string, Value>>

/** What the Map screen shares with the panels and companions that work on it. */
export interface Stage {
  mapRef: RefObject<MapController | null>
  map: MapController
  panels: PanelStack
  settled: Signal<Viewport | null>
  moving: Signal<{ viewport: Viewport; byUser: boolean } | null>
  /** Where the app last sent the map. A fit to an extent has no `lonLat`. */
  sent: Signal<{ lonLat?: LonLat }>
  /** Counts the times that the map has finished drawing. */
  idle: Signal<number>
  insets: Signal<MapInsets>
  /** A sheet or a bar lies where the toolbar would be. */
  isFootCovered: Signal<boolean>
  size: Signal<{ width: number; height: number }>
  /** Set while a story or tour has the map. Neither its layers nor its camera are saved. */
  presentation: Signal<Presentation | null>
  /** The user has chosen the 3D view. */
  wants3d: Signal<boolean>
  sources: Contributions<{ slot: Slot; sources: OrderedSource[] }>
  overlays: Contributions<ReactNode>
  pressHandlers: Contributions<(press: MapPress) => void>
}

export const createStage = (): Stage => {
  const mapRef = createRef<MapController>()
  const settled = createSignal<Viewport | null>(null)
  const insets = createSignal({ top: 0, right: 0, bottom: 0, left: 0 })
  const sent = createSignal<{ lonLat?: LonLat }>({})

  /** Waits for the map's first view, so that a panel may use it from the start. */
  const withMap = <Result>(
    act: (map: MapController) => Result | Promise<Result>
  ): Promise<Result> =>
    new Promise(resolve => {
      const attempt = (): void => {
        if (!mapRef.current || !settled.get()) return
        stop()
        resolve(act(mapRef.current))
      }
      const stop = settled.subscribe(attempt)
      attempt()
    })

  return {
    mapRef,
    map: {
      moveTo: (camera, options) => {
        const { lon, lat } = camera
        if (lon !== undefined && lat !== undefined)
          sent.set({ lonLat: [lon, lat] })
        void withMap(map =>
          map.moveTo(camera, { insets: insets.get(), ...options })
        )
      },
      fitBounds: (bounds, options) => {
        sent.set({})
        void withMap(map =>
          map.fitBounds(bounds, {
            insets: insets.get(),
            maxZoom: 17,
            ...options
          })
        )
      },
      project: lonLat => withMap(map => map.project(lonLat)),
      unproject: point => withMap(map => map.unproject(point)),
      featuresAt: (...query) => withMap(map => map.featuresAt(...query))
    },
    panels: createPanelStack(),
    settled,
    sent,
    moving: createSignal<ReturnType<Stage['moving']['get']>>(null),
    idle: createSignal(0),
    isFootCovered: createSignal(false),
    insets,
    size: createSignal({ width: 0, height: 0 }),
    presentation: createSignal<Presentation | null>(null),
    wants3d: createSignal(false),
    sources: createSignal({}),
    overlays: createSignal({}),
    pressHandlers: createSignal({})
  }
}
