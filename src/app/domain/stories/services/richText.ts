import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked'

import type { Block, RichText, Span } from '/app/domain/stories/models/RichText'

const SAFE_LINK = /^(https?:\/\/|mailto:)/i

type Look = Omit<Span, 'text'>

const spansOf = (tokens: Token[], look: Look = {}): Span[] =>
  (tokens as MarkedToken[]).flatMap((token): Span[] => {
    switch (token.type) {
      case 'strong':
        return spansOf(token.tokens, { ...look, isBold: true })
      case 'em':
        return spansOf(token.tokens, { ...look, isItalic: true })
      case 'link':
        return SAFE_LINK.test(token.href)
          ? spansOf(token.tokens, { ...look, link: token.href })
          : [{ ...look, text: token.raw }]
      case 'br':
        return [{ ...look, text: '\n' }]
      case 'escape':
        return [{ ...look, text: token.text }]
      default:
        return [{ ...look, text: token.raw }]
    }
  })

const itemsOf = (list: Tokens.List, depth: number): Block[] =>
  list.items.flatMap((item, index): Block[] => {
    const [first, ...rest] = blocksOf(item.tokens, depth + 1)
    const marker = list.ordered ? `${Number(list.start) + index}.` : '•'
    const bullet: Block = { kind: 'item', marker, depth, spans: [] }
    return first?.kind === 'item'
      ? [bullet, first, ...rest]
      : [{ ...bullet, spans: first?.spans ?? [] }, ...rest]
  })

const blocksOf = (tokens: Token[], depth: number): Block[] =>
  (tokens as MarkedToken[]).flatMap((token): Block[] => {
    switch (token.type) {
      case 'space':
      case 'def':
      case 'checkbox':
        return []
      case 'list':
        return itemsOf(token, depth)
      case 'heading':
        return [{ kind: 'heading', spans: spansOf(token.tokens) }]
      case 'paragraph':
      case 'text':
        return [{ kind: 'paragraph', spans: spansOf(token.tokens ?? [token]) }]
      default:
        return [{ kind: 'paragraph', spans: [{ text: token.raw.trimEnd() }] }]
    }
  })

/** Reads headings, lists, bold, italic and links. All else, HTML included, stays as it was typed. */
export const parseRichText = (markdown: string): RichText =>
  blocksOf(Lexer.lex(markdown, { gfm: true, breaks: true }), 0)
