import {
  type ReactElement,
  useEffect,
  useRef,
  useSyncExternalStore
} from 'react'
import { StyleSheet, View } from 'react-native'
import { WebView } from 'react-native-webview'

import type { PageReport } from '/workers/engineProtocol'

import { type Page, shownPage } from '../phone/pageLink'

const styles = StyleSheet.create({
  // Never `display: none`, which stops the page.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 }
})

const EnginePage = ({ page }: { page: Page }): ReactElement => {
  const view = useRef<WebView>(null)

  useEffect(() => {
    page.attach(order => view.current?.postMessage(JSON.stringify(order)))
    // Android unmounts the app with its activity, and keeps this JavaScript for the next one.
    return page.end
  }, [page])

  return (
    <View aria-hidden pointerEvents="none" style={styles.hidden}>
      <WebView
        ref={view}
        source={{ uri: page.url }}
        // An address outside the list would be opened in the phone's browser instead of refused.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === page.url}
        // iOS would consult Safe Browsing. Android's manifest turns that off.
        fraudulentWebsiteWarningEnabled={false}
        webviewDebuggingEnabled={__DEV__}
        onMessage={({ nativeEvent }) =>
          page.receive(JSON.parse(nativeEvent.data) as PageReport)
        }
        onError={page.end}
        onHttpError={page.end}
        onRenderProcessGone={page.end}
        onContentProcessDidTerminate={page.end}
      />
    </View>
  )
}

/** Mount once at the root. It holds the hidden WebView that the engine's workers run in. */
export const EngineHolder = (): ReactElement | null => {
  const page = useSyncExternalStore(shownPage.subscribe, shownPage.current)
  return page && <EnginePage key={page.key} page={page} />
}
