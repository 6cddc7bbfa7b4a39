import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useSyncExternalStore
} from 'react'

import {
  type FeatureLayer,
  isFeatureLayer
} from '/app/domain/layers/models/Layer'
import type { LonLat } from '/geo/types'
import type {
  MapController,
  MapInsets,
  MapPress,
  Viewport
} from '/libs/map/types'
import { type Signal, useSignal } from '/ui/signal'

import { useOpenProject, useStage } from './contexts'
import type { OrderedSource, Slot } from './createStage'
import type { Panels } from './panelStack'

export type { OrderedSource, Panels }
export { useOpenProject }

export const useFeatureLayer = (
  layerId: string | undefined
): FeatureLayer | undefined =>
  useOpenProject()
    .layers.filter(isFeatureLayer)
    .find(({ id }) => id === layerId)

export const usePanels = (): Panels => useStage().panels

/** Camera moves aim at the part of the map that no sheet covers. */
export const useMap = (): MapController => useStage().map

export const useMapInsets = (): MapInsets => useSignal(useStage().insets)

export const useMapSize = (): { width: number; height: number } =>
  useSignal(useStage().size)

/** Where the map last came to rest, or with `live` where it is on each frame. Null at first. */
export const useViewport = ({ live = false } = {}): Viewport | null => {
  const { settled, moving } = useStage()
  return useSyncExternalStore(
    live ? moving.subscribe : settled.subscribe,
    () => (live ? (moving.get()?.viewport ?? null) : settled.get())
  )
}

const useOnSignal = <Value>(
  signal: Signal<Value>,
  listener: (value: Value) => void
): void => {
  const notify = useEffectEvent(listener)
  useEffect(() => signal.subscribe(() => notify(signal.get())), [signal])
}

/** Hears every frame of a move without rendering again. */
export const useMapMove = (
  listener: (viewport: Viewport, byUser: boolean) => void
): void =>
  useOnSignal(
    useStage().moving,
    move => move && listener(move.viewport, move.byUser)
  )

/** The app sends the map to a place, or with none to an extent. */
export const useMapSent = (listener: (lonLat?: LonLat) => void): void =>
  useOnSignal(useStage().sent, ({ lonLat }) => listener(lonLat))

export const useMapSettle = (listener: () => void): void =>
  useOnSignal(useStage().settled, listener)

export const useMapIdle = (listener: () => void): void =>
  useOnSignal(useStage().idle, listener)

const useContribution = <Value>(
  all: Signal<Record<string, Value>>,
  make: () => Value | null,
  changesWith: unknown
): void => {
  const id = useId()
  const update = useEffectEvent((withdrawn: boolean) => {
    const value = withdrawn ? null : make()
    const { [id]: previous, ...others } = all.get()
    if (value !== null) all.set({ ...all.get(), [id]: value })
    else if (previous !== undefined) all.set(others)
  })
  useLayoutEffect(() => update(false), [changesWith])
  useLayoutEffect(() => () => update(true), [])
}

/** Draws on the map while mounted. Memoize `sources`. */
export const useMapSources = (slot: Slot, sources: OrderedSource[]): void =>
  useContribution(useStage().sources, () => ({ slot, sources }), sources)

/** Lays views over exactly the map's area, under its controls and sheets. */
export const useMapOverlay = (node: ReactNode): void =>
  useContribution(useStage().overlays, () => node, node)

/** Takes the map's taps, which otherwise find features. Null hands them back. */
export const useMapPress = (
  handler: ((press: MapPress) => void) | null
): void => useContribution(useStage().pressHandlers, () => handler, handler)

/** Asked when the user closes or leaves the panel; false keeps it open. Null asks nothing. */
export const useLeaveGuard = (
  ask: (() => Promise<boolean> | boolean) | null
): void => {
  const { guard } = useStage().panels
  useEffect(() => {
    guard.set(ask)
    return () => guard.set(null)
  }, [guard, ask])
}
