import {
  type ReactElement,
  useImperativeHandle,
  useLayoutEffect,
  useRef
} from 'react'

import { type BrowserMap, createMap } from './createMap.web'
import type { MapController, MapViewProps } from './types'

const FILL = { position: 'absolute', inset: 0 } as const

/** Fills its parent. */
export const MapView = (props: MapViewProps): ReactElement => {
  const container = useRef<HTMLDivElement>(null)
  const map = useRef<BrowserMap>(null)

  useLayoutEffect(() => {
    if (map.current) map.current.update(props)
    else if (container.current)
      map.current = createMap(container.current, props)
  })
  useLayoutEffect(
    () => () => {
      map.current?.remove()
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
