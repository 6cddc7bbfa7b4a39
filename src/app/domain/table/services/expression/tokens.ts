import { type Message, UserError } from '/errors/UserError'

export interface Token {
  kind: 'word' | 'name' | 'text' | 'number' | 'variable' | 'symbol' | 'end'
  /** Without its quotes. */
  value: string
  start: number
  end: number
}

/** A mistake in an expression, with the characters that are at fault. */
export class ExpressionError extends UserError {
  constructor(
    key: Message['key'],
    readonly place: Pick<Token, 'start' | 'end'>,
    values: Message['values'] = {}
  ) {
    super(key, { ...values, position: place.start + 1 })
  }
}

/** Letters of any script, but not the quotes and spaces that lie among them. */
const LETTER = 'A-Za-z_\\u00aa-\\u1fff\\u2c00-\\u2fff\\u3001-\\ufefe'
export const WORD = `[${LETTER}][${LETTER}0-9]*`

const inner = (source: string): string => source.slice(1, -1)

// Phone keyboards turn straight quotes into curly ones.
const LEXICON: [Token['kind'], RegExp, ((source: string) => string)?][] = [
  ['text', /^'(?:[^']|'')*'/, source => inner(source).replace(/''/g, "'")],
  ['text', /^[‘’][^‘’]*[‘’]/, inner],
  ['name', /^"(?:[^"]|"")*"/, source => inner(source).replace(/""/g, '"')],
  ['name', /^(?:[“”][^“”]*[“”]|\[[^\]]*\]|`[^`]*`)/, inner],
  ['number', /^(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/i],
  ['variable', /^\$\w+/],
  ['word', new RegExp(`^${WORD}`)],
  ['symbol', /^(?:<=|>=|<>|!=|==|\|\||[-+*/%=<>(),])/]
]

const tokenAt = (text: string, start: number): Token => {
  const rest = text.slice(start)
  for (const [kind, pattern, unquote] of LEXICON) {
    const source = pattern.exec(rest)?.[0]
    if (source === undefined) continue
    const value = unquote?.(source) ?? source
    return { kind, value, start, end: start + source.length }
  }
  throw /^['"‘’“”[`]/.test(rest)
    ? new ExpressionError('table.mistakes.openQuote', {
        start,
        end: text.length
      })
    : new ExpressionError(
        'table.mistakes.unexpected',
        { start, end: start + 1 },
        { found: rest.charAt(0) }
      )
}

export const tokenize = (text: string): Token[] => {
  const tokens: Token[] = []
  for (let at = 0; at < text.length;) {
    if (/\s/.test(text.charAt(at))) at++
    else {
      const token = tokenAt(text, at)
      tokens.push(token)
      at = token.end
    }
  }
  return tokens
}
