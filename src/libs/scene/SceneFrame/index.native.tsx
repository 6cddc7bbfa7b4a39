import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState
} from 'react'
import { WebView } from 'react-native-webview'

import { loopbackUrl } from '/libs/engine/phone/loopback'
import { installBundledAssets } from '/libs/map/bundledAssets.native'
import type { Envelope } from '/viewer/scene/protocol'

import type { SceneFrameProps } from '../types'

const pageUrl = async (): Promise<string> => {
  await installBundledAssets()
  return `${await loopbackUrl()}/page/scene/scene.html`
}

export const SceneFrame = ({
  ref,
  label,
  onMessage,
  onStop
}: SceneFrameProps): ReactElement | null => {
  const view = useRef<WebView>(null)
  const [uri, setUri] = useState<string | null>(null)
  const stop = useEffectEvent(onStop)

  useImperativeHandle(ref, () => ({
    send: envelope => view.current?.postMessage(JSON.stringify(envelope))
  }))
  useEffect(() => {
    pageUrl().then(setUri, () => stop())
  }, [])

  return uri === null ? null : (
    <WebView
      ref={view}
      aria-label={label}
      source={{ uri }}
      // An address outside the list would be opened in the phone's browser instead of refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === uri}
      fraudulentWebsiteWarningEnabled={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onMessage={({ nativeEvent }) =>
        onMessage(JSON.parse(nativeEvent.data) as Envelope)
      }
      onError={onStop}
      onHttpError={onStop}
      onRenderProcessGone={onStop}
      onContentProcessDidTerminate={onStop}
    />
  )
}
