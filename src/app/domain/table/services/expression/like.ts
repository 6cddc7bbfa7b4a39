import { textSql } from './spelling'

export const LIKE_ESCAPE = '\\'

export const escapeLike = (text: string): string =>
  text.replace(/[\\%_]/g, `${LIKE_ESCAPE}$&`)

const inEitherCase = (letter: string): string => {
  const cases = [
    ...new Set([letter, letter.toLowerCase(), letter.toUpperCase()])
  ]
  const single = cases.filter(form => [...form].length === 1)
  return single.length > 1 || '*?['.includes(letter)
    ? `[${single.join('')}]`
    : letter
}

const globOf = (pattern: string, escape: string | undefined): string => {
  let glob = ''
  let isEscaped = false
  for (const letter of pattern) {
    if (isEscaped) glob += inEitherCase(letter)
    else if (letter === '%') glob += '*'
    else if (letter === '_') glob += '?'
    else if (letter !== escape) glob += inEitherCase(letter)
    isEscaped = !isEscaped && letter === escape
  }
  return glob
}

/** The operator and its pattern. SQLite's LIKE ignores case only in ASCII, so `é` needs a GLOB. */
export const likeSql = (pattern: string, escape?: string): string => {
  if (/[\u0080-\uffff]/.test(pattern))
    return `GLOB ${textSql(globOf(pattern, escape))}`
  const like = `LIKE ${textSql(pattern)}`
  return escape && pattern.includes(escape)
    ? `${like} ESCAPE ${textSql(escape)}`
    : like
}
