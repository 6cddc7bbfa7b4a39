import { ExpressionError, type Token, tokenize } from './tokens'

export interface Reader {
  peek: (ahead?: number) => Token
  next: () => Token
  /** Takes the next token if it is one of these symbols or keywords, and gives it in capitals. */
  accept: (...wanted: string[]) => string | undefined
  expect: (...wanted: string[]) => string
  /** The mistake of finding the next token here. */
  unexpected: () => ExpressionError
}

export const createReader = (text: string): Reader => {
  const tokens = tokenize(text)
  const at = text.length
  const end: Token = { kind: 'end', value: '', start: at, end: at }
  let index = 0

  const peek: Reader['peek'] = (ahead = 0) => tokens[index + ahead] ?? end
  const accept: Reader['accept'] = (...wanted) => {
    const { kind, value } = peek()
    const spelled = value.toUpperCase()
    if ((kind !== 'word' && kind !== 'symbol') || !wanted.includes(spelled))
      return undefined
    index++
    return spelled
  }

  return {
    peek,
    accept,
    next: () => tokens[index++] ?? end,
    expect: (...wanted) => {
      const found = accept(...wanted)
      if (found) return found
      throw new ExpressionError('table.mistakes.expected', peek(), {
        wanted: wanted.join(' / ')
      })
    },
    unexpected: () => {
      const token = peek()
      return token.kind === 'end'
        ? new ExpressionError('table.mistakes.unfinished', token)
        : new ExpressionError('table.mistakes.unexpected', token, {
            found: text.slice(token.start, token.end)
          })
    }
  }
}
