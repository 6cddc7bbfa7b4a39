/** A stretch of text in one style. A link is always to http, https or mailto. */
export interface Span {
  text: string
  isBold?: boolean
  isItalic?: boolean
  link?: string
}

export interface Block {
  kind: 'paragraph' | 'heading' | 'item'
  /** An item's bullet or number. */
  marker?: string
  /** How many lists an item lies in, beside its own. */
  depth?: number
  spans: Span[]
}

/** It holds no markup, so whoever shows it has nothing to escape. */
export type RichText = Block[]
