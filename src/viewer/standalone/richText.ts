import type { Block, RichText, Span } from '/app/domain/stories/models/RichText'

import { element } from './dom'

const spanOf = ({ text, isBold, isItalic, link }: Span): Node | string => {
  let node: Node | string = text
  if (isBold) node = element('strong', {}, node)
  if (isItalic) node = element('em', {}, node)
  return link
    ? element('a', { href: link, target: '_blank', rel: 'noreferrer' }, node)
    : node
}

const blockOf = ({ kind, marker, depth = 0, spans }: Block): HTMLElement => {
  const text = element(
    kind === 'heading' ? 'h2' : 'p',
    { className: 'text' },
    ...spans.map(spanOf)
  )
  if (kind !== 'item') return text
  const item = element('div', { className: 'item' }, marker, text)
  item.style.marginLeft = `${depth}rem`
  return item
}

export const showRichText = (blocks: RichText): HTMLElement[] =>
  blocks.map(blockOf)
