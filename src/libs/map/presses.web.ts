import type { MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl'

import type { MapPress, MapViewProps } from './types'

const LONG_PRESS_MS = 500

const toPress = ({
  lngLat,
  point
}: MapMouseEvent | MapTouchEvent): MapPress => ({
  lonLat: lngLat.wrap().toArray(),
  point: [point.x, point.y]
})

/** A long press is a held finger or a right click. */
export const watchPresses = (
  map: MapLibreMap,
  handlers: () => Pick<MapViewProps, 'onPress' | 'onLongPress'>
): void => {
  let timer: ReturnType<typeof setTimeout> | undefined
  let wasLong = false
  const cancel = (): void => clearTimeout(timer)
  const pressLong = (press: MapPress): void => {
    cancel()
    if (!wasLong) handlers().onLongPress?.(press)
    wasLong = true
  }

  map.getCanvasContainer().addEventListener('pointerdown', () => {
    wasLong = false
  })
  map.on('touchstart', event => {
    cancel()
    if (event.points.length === 1) {
      timer = setTimeout(pressLong, LONG_PRESS_MS, toPress(event))
    }
  })
  for (const name of [
    'touchend',
    'touchcancel',
    'dragstart',
    'remove'
  ] as const) {
    map.on(name, cancel)
  }
  map.on('contextmenu', event => pressLong(toPress(event)))
  map.on('click', event => {
    if (!wasLong) handlers().onPress?.(toPress(event))
  })
}
