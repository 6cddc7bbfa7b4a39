const DAY = /^\d{4}-\d\d-\d\d$/
const INSTANT =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d(?::?\d\d)?)?)?$/

export const isDay = (text: string): boolean => {
  if (!DAY.test(text)) return false
  const month = Number(text.slice(5, 7))
  const day = Number(text.slice(8))
  if (month < 1 || month > 12 || day < 1) return false
  // `Date` rolls 30 February over into March.
  return day <= 28 || new Date(text).getUTCDate() === day
}

/** In UTC, which is also what a time with no zone is taken to be. Null for any other text. */
export const toInstant = (text: string): string | null => {
  const [, day, time = '00:00', zone = 'Z'] = INSTANT.exec(text) ?? []
  if (!day || !isDay(day)) return null
  const offset =
    zone === 'Z'
      ? zone
      : `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}`
  const instant = new Date(`${day}T${time}${offset}`)
  return Number.isNaN(instant.getTime()) ? null : instant.toISOString()
}
