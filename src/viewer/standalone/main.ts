import './page.css'

import { Card } from './Card'
import { DOCUMENT_PART, type PageDocument } from './document'
import { element, signButton } from './dom'
import { readJsonPart, setUpPageMaps } from './files'
import { PageMap } from './PageMap'
import { pageTexts } from './pageTexts'
import { followScheme, loadFonts } from './theme'
import { Viewer } from './Viewer'

let texts = pageTexts
let map: PageMap | undefined

const mapButtons = (pageMap: PageMap): HTMLElement => {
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

const start = async (): Promise<void> => {
  const [page] = await Promise.all([
    readJsonPart<PageDocument>(DOCUMENT_PART),
    setUpPageMaps(),
    loadFonts()
  ])
  texts = page.language?.texts ?? texts
  document.title = page.title
  document.documentElement.lang = page.language?.tag ?? 'en'

  const host = document.body.appendChild(element('main'))
  map = new PageMap(host, page)
  const card = new Card()
  document.body.append(card.element, mapButtons(map))
  new Viewer(map, card, texts)
}

followScheme(() => map?.update())
start().catch((error: unknown) => {
  console.error(error)
  document.body.replaceChildren(element('p', { role: 'alert' }, texts.failed))
})
