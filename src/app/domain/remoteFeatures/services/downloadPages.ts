import type { Download } from '/app/domain/remoteFeatures/models/FeatureService'
import type { Shortfall } from '/app/domain/remoteFeatures/models/RemoteCopy'
import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import type { PageReading, PageSummary } from '/engine/jobs/types/services'
import { partOf } from '/libs/async/work'
import { engine } from '/libs/engine'
import type { NamedFile } from '/libs/files/types'

import { isRejectedRequest, withAnswers } from './answers'

const MAX_REMOTE_FEATURES = 1_000_000
/** Of the progress. Importing takes the rest. */
const DOWNLOAD_SHARE = 0.8

export interface PagedLayer {
  name: string
  format: string
  reading: PageReading
  /** The server's count. Some cap it at their page size, so reaching it does not end the download. */
  total: number | null
  /** The most features in one answer, if the server says. */
  featureLimit: number | null
  /** Null past the end. */
  pageAddress: (offset: number) => string | null
  /** Asks for every feature at once, from a server that turns out not to page. */
  wholeAddress: string
}

type Page = NamedFile & PageSummary
type FetchPage = (address: string) => Promise<Page>

const countOf = (pages: Page[]): number =>
  pages.reduce((sum, { count }) => sum + count, 0)

/** Null if the server rejects or ignores the offset. */
const fetchByPages = async (
  { total, pageAddress }: PagedLayer,
  fetchPage: FetchPage,
  onCount: (count: number) => void
): Promise<Page[] | null> => {
  const pages: Page[] = []
  for (let count = 0; count < MAX_REMOTE_FEATURES;) {
    const address = pageAddress(count)
    if (!address) break
    const page = await fetchPage(address).catch((error: unknown) => {
      if (pages.length > 1 || !isRejectedRequest(error)) throw error
    })
    if (!page || pages.some(({ mark }) => mark === page.mark)) return null
    if (page.count === 0) break

    const isShort = page.count < (pages[0]?.count ?? 0)
    pages.push(page)
    onCount((count += page.count))
    if (isShort && count === total) break
  }
  return pages
}

const shortfallOf = (
  { total, featureLimit }: PagedLayer,
  count: number,
  wasPaged: boolean
): Shortfall => {
  const known = total !== null && total > count ? total : null
  if (wasPaged && count >= MAX_REMOTE_FEATURES && count !== total)
    return { limit: 'app', total: known }
  // A limit that the server does not declare shows as a round number.
  const isAtLimit = count > 0 && (count === featureLimit || count % 100 === 0)
  const mayBeCut = !wasPaged && isAtLimit
  return known || mayBeCut ? { limit: 'server', total: known } : null
}

/** Downloads all of a layer that the server will give, and stages it as one layer file. */
export const downloadPages = (
  layer: PagedLayer,
  request: UrlRequest
): Promise<Download> =>
  withAnswers(request, async save => {
    const { name, format, reading, total } = layer
    const { signal, onProgress } = request
    const fetchPage: FetchPage = async address => {
      const file = await save(address)
      return {
        ...file,
        ...(await engine.run('summarisePage', [file], reading, { signal }))
      }
    }
    const paged = await fetchByPages(layer, fetchPage, count => {
      if (total && count <= total)
        onProgress?.(
          (DOWNLOAD_SHARE * count) / Math.min(total, MAX_REMOTE_FEATURES)
        )
    })
    const pages = paged ?? [await fetchPage(layer.wholeAddress)]

    const imported = await engine.run(
      'importPages',
      pages.map(page => ({ name: page.name, path: page.path })),
      { name, reading },
      partOf(request, DOWNLOAD_SHARE, 1)
    )
    return {
      imported: { ...imported, format },
      shortfall: shortfallOf(layer, countOf(pages), paged !== null)
    }
  })
