import { likeSql } from './like'
import { createReader } from './reader'
import { textSql } from './spelling'
import { ExpressionError, type Token } from './tokens'
import { CAST_TYPES, FUNCTIONS, KEYWORDS } from './vocabulary'

const MAX_LENGTH = 4000
const MAX_DEPTH = 24
const MAX_OPERATORS = 400

/** Gives the SQL for each name, in the order of the text. */
export interface Scope {
  field: (token: Token) => string
  variable: (token: Token) => string
}

type Rule = () => string

/**
 * Parses an expression and writes SQL anew from its parts, so that nothing typed reaches SQLite
 * unless this grammar knows it. It has no subqueries, so it can read only the row at hand.
 */
export const translate = (text: string, scope: Scope): string => {
  if (text.length > MAX_LENGTH)
    throw new ExpressionError('table.mistakes.tooComplex', {
      start: MAX_LENGTH,
      end: text.length
    })
  const { peek, next, accept, expect, unexpected } = createReader(text)
  let depth = 0
  let operators = 0

  const nested = (rule: Rule): string => {
    if (++depth > MAX_DEPTH || operators > MAX_OPERATORS)
      throw new ExpressionError('table.mistakes.tooComplex', peek())
    const sql = rule()
    depth--
    return sql
  }

  const chain =
    (operand: Rule, ...symbols: string[]): Rule =>
    () => {
      let sql = operand()
      for (let symbol; (symbol = accept(...symbols)); operators++)
        // SQLite would make 7 / 2 into 3.
        sql += ` ${symbol === '/' ? '* 1.0 /' : symbol} ${nested(operand)}`
      return sql
    }

  const listUntilClose = (): string[] => {
    const items: string[] = []
    if (accept(')')) return items
    do items.push(expression())
    while (accept(','))
    expect(')')
    return items
  }

  const call = (): string => {
    const token = next()
    const name = token.value.toLowerCase()
    const arity = FUNCTIONS.get(name)
    if (!arity)
      throw new ExpressionError('table.mistakes.unknownFunction', token, {
        name: token.value
      })
    expect('(')
    const values = listUntilClose()
    if (values.length < arity[0] || values.length > arity[1])
      throw new ExpressionError('table.mistakes.argumentCount', token, {
        name,
        count: values.length
      })
    return `${name}(${values.join(', ')})`
  }

  const cases = (): string => {
    let sql = 'CASE'
    if (!accept('WHEN')) {
      sql += ` ${expression()}`
      expect('WHEN')
    }
    do sql += ` WHEN ${expression()} ${expect('THEN')} ${expression()}`
    while (accept('WHEN'))
    if (accept('ELSE')) sql += ` ELSE ${expression()}`
    return `${sql} ${expect('END')}`
  }

  const cast = (): string =>
    `CAST${expect('(')}${expression()} ${expect('AS')} ${expect(...CAST_TYPES)}${expect(')')}`

  const value = (): string => {
    const sign = accept('-', '+')
    if (sign) return `${sign} ${nested(value)}`
    if (accept('(')) return `(${expression()}${expect(')')}`
    if (accept('CASE')) return cases()
    if (accept('CAST')) return cast()
    const constant = accept('NULL', 'TRUE', 'FALSE')
    if (constant) return constant

    const { kind, value: spelled } = peek()
    if (kind === 'number') return next().value
    if (kind === 'text') return textSql(next().value)
    if (kind === 'variable') return scope.variable(next())
    if (kind === 'name') return scope.field(next())
    if (kind !== 'word' || KEYWORDS.has(spelled.toUpperCase()))
      throw unexpected()
    const after = peek(1)
    return after.kind === 'symbol' && after.value === '('
      ? call()
      : scope.field(next())
  }

  const sum = chain(chain(chain(value, '||'), '*', '/', '%'), '+', '-')

  const like = (): string => {
    const isPlainPattern = peek().kind === 'text' && peek(1).value !== '||'
    if (!isPlainPattern) return `LIKE ${sum()}`
    const pattern = next().value
    if (!accept('ESCAPE')) return likeSql(pattern)
    if (peek().kind !== 'text' || peek().value.length !== 1) throw unexpected()
    return likeSql(pattern, next().value)
  }

  const test = (): string | undefined => {
    const operator = accept('=', '==', '!=', '<>', '<', '<=', '>', '>=')
    if (operator) return `${operator} ${sum()}`
    if (accept('IS')) return `IS ${accept('NOT') ? 'NOT ' : ''}${sum()}`

    const words = ['IN', 'BETWEEN', 'LIKE', 'ILIKE', 'GLOB']
    const not = accept('NOT') ? 'NOT ' : ''
    const word = not ? expect(...words) : accept(...words)
    if (!word) return undefined
    if (word === 'IN')
      return `${not}IN ${expect('(')}${listUntilClose().join(', ')})`
    if (word === 'BETWEEN')
      return `${not}BETWEEN ${sum()} ${expect('AND')} ${sum()}`
    return not + (word === 'GLOB' ? `GLOB ${sum()}` : like())
  }

  // One test at most: SQL would read `1 < a < 5` as `(1 < a) < 5`, which is always true.
  const condition = (): string =>
    accept('NOT')
      ? `NOT ${nested(condition)}`
      : [sum(), test()].filter(Boolean).join(' ')

  const alternatives = chain(chain(condition, 'AND'), 'OR')
  const expression = (): string => nested(alternatives)

  const sql = expression()
  if (peek().kind !== 'end') throw unexpected()
  return sql
}
