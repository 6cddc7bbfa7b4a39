import {
  type ReactElement,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef
} from 'react'

import type { Envelope } from '/viewer/scene/protocol'

import type { SceneFrameProps } from '../types'

const FILL = { width: '100%', height: '100%', border: 0 } as const

export const SceneFrame = ({
  ref,
  label,
  onMessage
}: SceneFrameProps): ReactElement => {
  const frame = useRef<HTMLIFrameElement>(null)
  const hear = useEffectEvent(({ source, data }: MessageEvent<Envelope>) => {
    if (source === frame.current?.contentWindow) onMessage(data)
  })

  useImperativeHandle(ref, () => ({
    send: envelope =>
      frame.current?.contentWindow?.postMessage(envelope, location.origin)
  }))
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<Envelope>): void => hear(event)
    addEventListener('message', listener)
    return () => removeEventListener('message', listener)
  }, [])

  return <iframe ref={frame} title={label} src="scene.html" style={FILL} />
}
