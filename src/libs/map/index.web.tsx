import {
  type ReactElement,
  useImperativeHandle,
  useLayoutEffect,
  useRef
} from 'react'

import type { BrowserMap } from './createMap.web'
import { giveBackMap, takeMap } from './spareMap.web'
import type { MapController, MapViewProps } from './types'

export { prepareMap } from './spareMap.web'

const FILL = { position: 'absolute', inset: 0 } as const

/** Fills its parent. */
export const MapView = (props: MapViewProps): ReactElement => {
  const container = useRef<HTMLDivElement>(null)
  const map = useRef<BrowserMap>(null)

  useLayoutEffect(() => {
    if (map.current) map.current.update(props)
    else if (container.current) map.current = takeMap(container.current, props)
  })
  useLayoutEffect(
    () => () => {
      if (map.current) giveBackMap(map.current)
      map.current = null
    },
    []
  )
  useImperativeHandle(
    props.ref,
    () => map.current?.controller as MapController,
    []
  )

  return <div ref={container} data-testid="map" style={FILL} />
}
