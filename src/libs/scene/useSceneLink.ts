import {
  type RefObject,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState
} from 'react'

import type { SceneEvent } from '/viewer/scene/protocol'

import { createSceneLink, type SceneLink } from './sceneLink'
import type { SceneFrameHandle, SceneViewProps } from './types'

const START_TIMEOUT_MS = 30_000

interface SceneLinkState {
  link: SceneLink
  frame: RefObject<SceneFrameHandle | null>
  hasStarted: boolean
  isBusy: boolean
}

const passOn = (event: SceneEvent, props: SceneViewProps): void => {
  if (event.type === 'press') props.onPress?.(event.press)
  if (event.type === 'move') props.onMove?.(event.viewport, event.byUser)
  if (event.type === 'settle') props.onSettle?.(event.viewport)
  if (event.type === 'idle') props.onIdle?.()
  if (event.type === 'fault') props.onFault(event.solidId, event.reason)
  if (event.type === 'stop') props.onStop()
}

export const useSceneLink = (props: SceneViewProps): SceneLinkState => {
  const frame = useRef<SceneFrameHandle>(null)
  const latest = useRef(props)
  const [hasStarted, setHasStarted] = useState(false)
  const [isBusy, setBusy] = useState(true)
  const [link] = useState(() =>
    createSceneLink({
      send: envelope => frame.current?.send(envelope),
      readRemote: (...request) => latest.current.readRemote(...request),
      hear: event => {
        if (event.type === 'settle') setHasStarted(true)
        if (event.type === 'busy') setBusy(true)
        if (event.type === 'idle') setBusy(false)
        passOn(event, latest.current)
      }
    })
  )

  const { basemap, scheme, sources, solids, terrain } = props
  useLayoutEffect(() => {
    latest.current = props
  })
  useLayoutEffect(
    () => link.show(latest.current),
    [link, basemap, scheme, sources, solids, terrain]
  )
  // After the first `show`, which every other order needs.
  useImperativeHandle(props.ref, () => link.controller, [link])
  useEffect(() => link.close, [link])
  useEffect(() => {
    if (hasStarted) return
    const timer = setTimeout(() => latest.current.onStop(), START_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [hasStarted])

  return { link, frame, hasStarted, isBusy }
}
