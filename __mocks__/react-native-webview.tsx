// Chromium stands in for the WebView. As on a phone, only strings cross the bridge.
import type { Browser, Page } from '@playwright/test'
import { type Ref, useEffect, useImperativeHandle, useRef } from 'react'

import { requireOutsideJest } from '/tests/outsideJest'
import { phone } from '/tests/phone'
import { webViews } from '/tests/webViews'

interface WebViewProps {
  ref: Ref<{ postMessage: (data: string) => void }>
  source: { uri: string }
  onMessage: (event: { nativeEvent: { data: string } }) => void
  onError: () => void
  onRenderProcessGone: () => void
}

let browser: Promise<Browser> | undefined

const launch = async (): Promise<Browser> => {
  const { chromium } = requireOutsideJest('playwright-core')
  const { launchOptions } = requireOutsideJest('./scripts/system/browser.mjs')
  const launched: Browser = await chromium.launch(launchOptions())
  phone.onPowerOff(() => launched.close())
  return launched
}

const load = async (props: WebViewProps): Promise<Page> => {
  const page = await (await (browser ??= launch())).newPage()
  await page.exposeFunction('postToApp', (data: string) =>
    props.onMessage({ nativeEvent: { data } })
  )
  await page.addInitScript('ReactNativeWebView = { postMessage: postToApp }')
  page.on('close', props.onRenderProcessGone)
  await webViews.beforeLoad?.(page)
  webViews.page = page
  await page.goto(props.source.uri)
  return page
}

export const WebView = (props: WebViewProps): null => {
  const page = useRef<Promise<Page>>(null)

  useEffect(() => {
    const loading = (page.current = load(props))
    loading.catch(props.onError)
    return () =>
      void loading.then(loaded => loaded.close()).catch(() => undefined)
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A new page is a new mount.
  }, [])

  useImperativeHandle(props.ref, () => ({
    postMessage: data => {
      const event = `new MessageEvent('message', ${JSON.stringify({ data })})`
      page.current
        ?.then(loaded => loaded.evaluate(`document.dispatchEvent(${event})`))
        // A dead WebView drops messages.
        .catch(() => undefined)
    }
  }))

  return null
}
