import {
  escapeLike,
  LIKE_ESCAPE
} from '/app/domain/table/services/expression/like'
import { textSql } from '/app/domain/table/services/expression/spelling'
import type { FieldDefinition } from '/geo/fields'

const MAX_WORDS = 6
const MAX_TEXT_LENGTH = 120
/** Letters with a stroke, which Unicode does not take apart as it does accented ones. */
const STROKED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i' }

/** In lower case, and without the accents of the Latin and Greek alphabets. */
export const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/([a-zα-ω])[\u0300-\u036f]+/g, '$1')
    .normalize()
    .replace(/[øłđı]/g, letter => STROKED[letter] ?? letter)

const range = (from: number, to: number): string[] =>
  Array.from({ length: to - from }, (_, offset) =>
    String.fromCharCode(from + offset)
  )

const ACCENTED = [
  ...range(0xc0, 0x220),
  ...range(0x386, 0x3cf),
  ...range(0x1ea0, 0x1efa)
].map(letter => [letter, fold(letter)] as const)

const globOf = (word: string): string =>
  [...word]
    .map(letter => {
      const forms = new Set([
        letter,
        ...[letter.toUpperCase()].filter(
          upper => upper.length === letter.length
        ),
        ...ACCENTED.flatMap(([accented, plain]) =>
          plain === letter ? [accented] : []
        )
      ])
      return forms.size > 1 || '*?['.includes(letter)
        ? `[${[...forms].join('')}]`
        : letter
    })
    .join('')

/** In halves, since SQLite limits how deep an expression may be. */
const anyOf = (conditions: string[]): string => {
  if (conditions.length < 2) return conditions[0] ?? '0'
  const half = conditions.length >> 1
  return `(${anyOf(conditions.slice(0, half))} OR ${anyOf(conditions.slice(half))})`
}

export const searchWords = (text: string): string[] =>
  fold(text.slice(0, MAX_TEXT_LENGTH))
    .split(/[\s\0]+/)
    .filter(Boolean)
    .slice(0, MAX_WORDS)

const canHold = ({ type }: FieldDefinition, word: string): boolean =>
  type === 'string' ||
  type === 'json' ||
  (type !== 'binary' && type !== 'boolean' && /^[-\d.:]+$/.test(word))

/** LIKE is quick and knows only ASCII, so the slow GLOB sees only the values with other letters. */
const holdsSql = ({ id, type }: FieldDefinition, word: string): string => {
  const like = `${id} LIKE ${textSql(`%${escapeLike(word)}%`)}${escapeLike(word) === word ? '' : ` ESCAPE ${textSql(LIKE_ESCAPE)}`}`
  const glob = globOf(word)
  return glob === word || (type !== 'string' && type !== 'json')
    ? like
    : `(${like} OR (length(${id}) < octet_length(${id}) AND ${id} GLOB ${textSql(`*${glob}*`)}))`
}

/** Every word is in some field of the feature, whatever its case and accents. */
export const containsSql = (fields: FieldDefinition[], text: string): string =>
  searchWords(text)
    .map(word =>
      anyOf(
        fields
          .filter(field => canHold(field, word))
          .map(field => holdsSql(field, word))
      )
    )
    .join(' AND ')

/** Some field's whole value is the text, as when looking for a feature by its number. */
export const equalsSql = (fields: FieldDefinition[], text: string): string => {
  const whole = text.trim().slice(0, MAX_TEXT_LENGTH)
  return anyOf(
    fields
      .filter(field => canHold(field, whole))
      .map(({ id }) => `${id} = ${textSql(whole)} COLLATE NOCASE`)
  )
}
