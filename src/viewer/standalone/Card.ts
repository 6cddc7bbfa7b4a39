import { NO_INSETS } from '/libs/map/framing'
import type { MapInsets } from '/libs/map/types'

import { type Child, element } from './dom'

export interface CardContent {
  title: string
  subtitle?: string
  /** A button after the title. */
  corner?: HTMLElement
  body: Child[]
  buttons: Child[]
}

/** The one sheet over the map: at its foot, or at its side on a wide window. */
export class Card {
  readonly element = element('section', { className: 'card' })

  /** What it covers of the map. */
  get insets(): MapInsets {
    const { top, right, width } = this.element.getBoundingClientRect()
    return width < innerWidth
      ? { ...NO_INSETS, left: right }
      : { ...NO_INSETS, bottom: innerHeight - top }
  }

  show({ title, subtitle, corner, body, buttons }: CardContent): void {
    const hadFocus = this.element.contains(document.activeElement)
    this.element.ariaLabel = title
    this.element.replaceChildren(
      element(
        'header',
        {},
        element(
          'div',
          {},
          element('h1', {}, title),
          subtitle && element('p', {}, subtitle)
        ),
        corner
      ),
      element('div', { className: 'body' }, ...body),
      element('footer', {}, ...buttons)
    )
    // The pressed button is gone, and a keyboard would have to start from the top.
    if (hadFocus) [...this.element.querySelectorAll('button')].at(-1)?.focus()
  }
}
