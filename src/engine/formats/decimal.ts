const POWERS_OF_TEN = Float64Array.from({ length: 23 }, (_, power) =>
  Number(`1e${power}`)
)
const ZERO = 0x30
const MINUS = 0x2d
const DOT = 0x2e

export const asciiText = (
  bytes: Uint8Array,
  start: number,
  end: number
): string => {
  let text = ''
  for (let at = start; at < end; at++) text += String.fromCharCode(bytes[at]!)
  return text
}

/** Reads numbers straight from bytes, to the same double as `Number` gives. */
export class DecimalReader {
  /** The offset after the last number. */
  end = 0
  /** It had no fraction and no exponent. */
  isInteger = false

  /** `NaN` where there is no number. */
  read(bytes: Uint8Array, start: number, limit: number): number {
    let at = start
    const isNegative = bytes[at] === MINUS
    if (isNegative) at++
    const firstDigit = at
    let mantissa = 0
    let dotAt = -1
    for (; at < limit; at++) {
      const digit = bytes[at]! - ZERO
      if (digit >= 0 && digit <= 9) mantissa = mantissa * 10 + digit
      else if (digit === DOT - ZERO && dotAt < 0) dotAt = at
      else break
    }
    this.end = at
    this.isInteger = dotAt < 0
    if (at - firstDigit === (dotAt < 0 ? 0 : 1)) return NaN
    if (at < limit && (bytes[at]! | 0x20) === 0x65) {
      return this.readExponent(bytes, start, limit)
    }

    // Both operands are exact, so the one division rounds correctly.
    const decimals = dotAt < 0 ? 0 : at - dotAt - 1
    if (mantissa < 2 ** 53 && decimals < POWERS_OF_TEN.length) {
      const value = mantissa / POWERS_OF_TEN[decimals]!
      return isNegative ? -value : value
    }
    return Number(asciiText(bytes, start, at))
  }

  private readExponent(
    bytes: Uint8Array,
    start: number,
    limit: number
  ): number {
    let at = this.end + 1
    if (bytes[at] === MINUS || bytes[at] === 0x2b) at++
    while (at < limit && bytes[at]! >= ZERO && bytes[at]! <= ZERO + 9) at++
    this.end = at
    this.isInteger = false
    return Number(asciiText(bytes, start, at))
  }
}
