import type { Page } from '@playwright/test'

/** The Chromium page behind the WebView that was mounted last. Closing it is its process dying. */
export const webViews: {
  page?: Page
  beforeLoad?: (page: Page) => Promise<unknown>
} = {}
