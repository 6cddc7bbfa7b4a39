import type { Entity } from '/engine/formats/dxf/Entity'

const SYMBOLS: Record<string, string> = { d: '°', p: '±', c: '⌀', '%': '%' }

export const unescapeUnicode = (text: string): string =>
  text.replace(/\\U\+([0-9a-f]{4})/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16))
  )

/** Drops the codes for fonts, sizes and colours, and keeps line breaks and fractions. */
const plainMText = (text: string): string =>
  text.replace(
    /\\S([^;]{0,99});|\\[ACcFfHQTWp][^;]{0,99};|\\[LlOoKk]|\\(.)|[{}]/g,
    (_, fraction?: string, escaped: string = '') =>
      fraction?.replace(/[#^]/, '/') ??
      { P: '\n', X: '\n', '~': ' ' }[escaped] ??
      escaped
  )

/** What a text entity says; undefined for any other. */
export const textOf = (entity: Entity): string | undefined => {
  if (!['TEXT', 'MTEXT', 'ATTRIB'].includes(entity.type)) return undefined
  const isRich = entity.type === 'MTEXT'
  const pieces = entity.tags.filter(
    ([code]) => code === 1 || (isRich && code === 3)
  )
  const text = unescapeUnicode(pieces.map(([, value]) => value).join(''))
  return (isRich ? plainMText(text) : text).replace(
    /%%([dpcuo%])/gi,
    (_, code: string) => SYMBOLS[code.toLowerCase()] ?? ''
  )
}
