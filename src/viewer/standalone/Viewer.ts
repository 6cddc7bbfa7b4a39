import { WIDE_WINDOW } from '/app/theme/metrics'
import { FLIGHT_MS } from '/constants/stories'
import { playPath } from '/libs/map/playPath'
import type { MapPress } from '/libs/map/types'

import type { Card, CardContent } from './Card'
import type { PageTour } from './document'
import { button, element, signButton } from './dom'
import { attributeList, findHit } from './inspect'
import { layerKey } from './legend'
import type { PageMap } from './PageMap'
import type { pageTexts } from './pageTexts'
import { showRichText } from './richText'

/** What the card shows: the layers, a slide, a tour, or over any of them a tapped feature. */
export class Viewer {
  /** Puts back the card that a feature covers. */
  private showAgain = (): void => this.showHome()
  private areLayersOpen = innerWidth >= WIDE_WINDOW

  constructor(
    private readonly map: PageMap,
    private readonly card: Card,
    private readonly texts: typeof pageTexts
  ) {
    map.onPress = press => void this.inspect(press)
    this.showHome()
  }

  private show(content: () => CardContent): void {
    this.showAgain = () => {
      this.map.mark(null)
      this.card.show(content())
    }
    this.showAgain()
  }

  private showHome(): void {
    const { title, slides, tours } = this.map.page
    this.show(() => ({
      title,
      body: [this.layerList()],
      buttons: [
        ...tours.map(tour =>
          button(`▶\ufe0e ${tour.name}`, () => this.playTour(tour))
        ),
        slides.length > 0 &&
          button(
            this.texts.playStory,
            () => this.showSlide(0, this.wayBack()),
            'primary'
          )
      ]
    }))
  }

  private layerList(): HTMLElement {
    const { map } = this
    const keys = map.page.layers.toReversed().map(layer => {
      const toggle = element('input', {
        type: 'checkbox',
        checked: map.visibleIds.includes(layer.id),
        onchange: () => {
          const others = map.visibleIds.filter(id => id !== layer.id)
          map.showLayers(toggle.checked ? [...others, layer.id] : others)
        }
      })
      return layerKey(layer, toggle)
    })
    const list = element(
      'details',
      {
        open: this.areLayersOpen,
        ontoggle: () => (this.areLayersOpen = list.open)
      },
      element('summary', {}, this.texts.layers),
      ...keys
    )
    return list
  }

  /** Gives the way back to the map as it is now. */
  private wayBack(): () => void {
    const { camera, visibleIds } = this.map
    return () => {
      this.map.showLayers(visibleIds)
      this.map.controller.moveTo(camera, { durationMs: 0 })
      this.showHome()
    }
  }

  private showSlide(index: number, end: () => void): void {
    const { map, texts } = this
    const { slides } = map.page
    const slide = slides[index]
    if (!slide) return end()

    map.showLayers(slide.visibleLayerIds)
    const classified = map.shownLayers
      .filter(({ legend }) => legend.entries[0]?.label)
      .reverse()
    this.show(() => ({
      title: slide.title,
      subtitle: texts.slideOf
        .replace('{{number}}', String(index + 1))
        .replace('{{total}}', String(slides.length)),
      corner: signButton('×', texts.close, end),
      body: [
        ...showRichText(slide.body),
        ...classified.map(layer => layerKey(layer))
      ],
      buttons: [
        Object.assign(
          button(texts.previous, () => this.showSlide(index - 1, end)),
          { disabled: index === 0 }
        ),
        button(
          index + 1 < slides.length ? texts.next : texts.finish,
          () => this.showSlide(index + 1, end),
          'primary'
        )
      ]
    }))
    map.controller.moveTo(slide.camera, {
      motion: 'fly',
      durationMs: FLIGHT_MS,
      insets: this.card.insets
    })
  }

  private playTour(tour: PageTour): void {
    const end = this.wayBack()
    const progress = element('progress', { value: 0, ariaLabel: tour.name })
    const stop = playPath(this.map.controller, tour, {
      onProgress: share => (progress.value = share),
      onEnd: end
    })
    const leave = (): void => {
      stop()
      end()
    }
    this.show(() => ({
      title: tour.name,
      body: [progress],
      buttons: [button(this.texts.stop, leave, 'primary')]
    }))
  }

  private async inspect(press: MapPress): Promise<void> {
    const hit = await findHit(this.map, press)
    if (!hit) return this.showAgain()
    this.map.mark(hit.feature.geometry)
    this.card.show({
      title: hit.layer.name,
      corner: signButton('×', this.texts.close, this.showAgain),
      body: [attributeList(hit, this.texts)],
      buttons: []
    })
  }
}
