import type { LegendEntry, PageLayer } from './document'
import { element, shape } from './dom'

const BOX = 28
const MIDDLE = BOX / 2

const symbolsOf = ({
  colors,
  shape: kind,
  markerPath,
  size = 12,
  outlineColor = 'none'
}: LegendEntry): SVGElement[] => {
  const [fill = 'none'] = colors
  const outlined = { fill, stroke: outlineColor }
  const side = Math.min(BOX - 2, size)
  const corner = (BOX - side) / 2

  if (colors.length > 1)
    return colors.map((color, index) =>
      shape('rect', {
        x: (index * BOX) / colors.length,
        y: 5,
        width: BOX,
        height: 18,
        fill: color
      })
    )
  if (kind === 'line')
    return [
      shape('path', {
        d: 'M2 14h24',
        stroke: fill,
        'stroke-width': Math.min(12, size)
      })
    ]
  if (kind === 'area')
    return [
      shape('rect', { x: 4, y: 5, width: 20, height: 18, rx: 2, ...outlined })
    ]
  return [
    markerPath
      ? shape('path', {
          d: markerPath,
          fill,
          transform: `translate(${corner} ${corner}) scale(${side / 24})`
        })
      : shape('circle', { cx: MIDDLE, cy: MIDDLE, r: side / 2, ...outlined })
  ]
}

const swatch = (entry: LegendEntry): SVGElement =>
  shape(
    'svg',
    { width: BOX, height: BOX, 'aria-hidden': 'true' },
    ...symbolsOf(entry)
  )

/** A layer's name and symbols. With `toggle`, a checkbox before them. */
export const layerKey = (
  { name, legend, attribution }: PageLayer,
  toggle?: HTMLInputElement
): HTMLElement => {
  const plain = legend.entries.find(({ label }) => label === '')
  return element(
    'div',
    { className: 'key' },
    element(
      'label',
      {},
      toggle,
      plain && swatch(plain),
      element('span', {}, name)
    ),
    legend.title && element('p', {}, legend.title),
    !plain &&
      element(
        'ul',
        {},
        ...legend.entries.map(entry =>
          element('li', {}, swatch(entry), entry.label)
        )
      ),
    attribution && element('p', {}, attribution)
  )
}
