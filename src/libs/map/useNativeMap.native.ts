import type { MapProps, PressEvent } from '@maplibre/maplibre-react-native'
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState
} from 'react'
import { Dimensions } from 'react-native'

import { wrapLongitude } from '/geo/geometry/longitude'

import { installBundledAssets } from './bundledAssets.native'
import { nativeController, type NativeMap } from './controller.native'
import type { Mount } from './mounts'
import type { MapPress, MapViewProps, Viewport } from './types'
import { useMounts } from './useMounts.native'
import { toViewport } from './viewport'

/** The map has no idle event, so it is idle when a complete frame stays the last for this long. */
const IDLE_MS = 60

interface NativeMapState {
  native: NativeMap
  hasAssets: boolean
  /** Empty until the style has loaded. */
  mounts: Mount[]
  events: Partial<MapProps>
}

const toPress = ({ lngLat, point }: PressEvent): MapPress => ({
  lonLat: [wrapLongitude(lngLat[0]), lngLat[1]],
  point
})

export const useNativeMap = (props: MapViewProps): NativeMapState => {
  const [native] = useState<NativeMap>({
    map: null,
    mover: null,
    camera: props.initialCamera,
    size: Dimensions.get('window'),
    mounts: [],
    waiting: []
  })
  const [hasAssets, setHasAssets] = useState(false)
  const [hasStyle, setHasStyle] = useState(false)
  const [mounts, retireReplaced] = useMounts(props)
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined)
  const latest = useRef(props)

  useImperativeHandle(props.ref, () => nativeController(native), [native])
  useLayoutEffect(() => {
    latest.current = props
    native.mounts = mounts
  })
  useEffect(() => {
    // With a full disk there is no basemap, but the user's own layers still draw.
    void installBundledAssets()
      .catch(console.error)
      .then(() => setHasAssets(true))
    return () => clearTimeout(idleTimer.current)
  }, [])

  const seen = (view: Parameters<typeof toViewport>[0]): Viewport => {
    const viewport = toViewport(view)
    native.camera = viewport.camera
    return viewport
  }
  const start = async (): Promise<void> => {
    if (!native.map || !native.waiting) return
    const calls = native.waiting
    native.waiting = null
    setHasStyle(true)
    for (const call of calls) call()
    const viewport = seen(await native.map.getViewState())
    latest.current.onSettle?.(viewport)
  }
  const becomeIdle = (): void => {
    if (native.mounts.some(mount => mount.replacedBy)) retireReplaced()
    latest.current.onIdle?.()
  }

  const events: Partial<MapProps> = {
    onDidFinishLoadingStyle: () => void start(),
    onPress: event => props.onPress?.(toPress(event.nativeEvent)),

    onRegionIsChanging: ({ nativeEvent }) => {
      const viewport = seen(nativeEvent)
      props.onMove?.(viewport, nativeEvent.userInteraction)
    },
    onRegionDidChange: ({ nativeEvent }) => {
      const viewport = seen(nativeEvent)
      props.onMove?.(viewport, nativeEvent.userInteraction)
      props.onSettle?.(viewport)
    },
    onDidFinishRenderingFrame: () => clearTimeout(idleTimer.current),
    onDidFinishRenderingFrameFully: () => {
      clearTimeout(idleTimer.current)
      idleTimer.current = setTimeout(becomeIdle, IDLE_MS)
    }
  }
  return { native, hasAssets, mounts: hasStyle ? mounts : [], events }
}
