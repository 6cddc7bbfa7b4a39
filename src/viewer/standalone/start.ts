import './page.css'

import { Card } from './Card'
import type { PageDocument } from './document'
import { element, signButton } from './dom'
import { setUpPageMaps } from './files'
import { PageMap } from './PageMap'
import { pageTexts } from './pageTexts'
import { followScheme, loadFonts } from './theme'
import { Viewer } from './Viewer'

const mapButtons = (pageMap: PageMap, texts: typeof pageTexts): HTMLElement => {
  const { moveTo } = pageMap.controller
  const zoomBy = (step: number) => () =>
    moveTo({ zoom: pageMap.camera.zoom + step }, { durationMs: 200 })
  return element(
    'nav',
    {},
    signButton('+', texts.zoomIn, zoomBy(1)),
    signButton('−', texts.zoomOut, zoomBy(-1)),
    signButton('↑', texts.north, () => moveTo({ bearing: 0, pitch: 0 }))
  )
}

/** Fills the page with a document's map. Undefined once it has said that it cannot. */
export const startPage = async (
  loading: Promise<PageDocument>
): Promise<PageMap | undefined> => {
  let texts = pageTexts
  let map: PageMap | undefined
  followScheme(() => map?.update())
  try {
    const [page] = await Promise.all([loading, setUpPageMaps(), loadFonts()])
    texts = page.language?.texts ?? texts
    document.title = page.title
    document.documentElement.lang = page.language?.tag ?? 'en'

    map = new PageMap(document.body.appendChild(element('main')), page)
    const card = new Card()
    document.body.append(card.element, mapButtons(map, texts))
    new Viewer(map, card, texts)
    if ('bounds' in page.view)
      map.controller.fitBounds(page.view.bounds, {
        durationMs: 0,
        insets: card.insets
      })
  } catch (error) {
    console.error(error)
    document.body.replaceChildren(element('p', { role: 'alert' }, texts.failed))
  }
  return map
}
