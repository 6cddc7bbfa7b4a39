const POWERS_OF_TEN = Float64Array.from({ length: 18 }, (_, power) =>
  Number(`1e${power}`)
)
const ZERO = 0x30
const MINUS = 0x2d
const DOT = 0x2e
/** Below this, one more digit still leaves an exact double. */
const EXACT_LIMIT = 9e14
const MAX_TAIL_DIGITS = 5
const MAX_LONG_DECIMALS = 17
const SPLITTER = 2 ** 27 + 1

export const asciiText = (
  bytes: Uint8Array,
  start: number,
  end: number
): string => {
  let text = ''
  for (let at = start; at < end; at++) text += String.fromCharCode(bytes[at]!)
  return text
}

/** What rounding took from `a * b`, exactly (Dekker, 1971). */
const productError = (a: number, b: number): number => {
  const aHigh = a * SPLITTER - (a * SPLITTER - a)
  const bHigh = b * SPLITTER - (b * SPLITTER - b)
  const aLow = a - aHigh
  const bLow = b - bHigh
  return aHigh * bHigh - a * b + aHigh * bLow + aLow * bHigh + aLow * bLow
}

/**
 * `(head * shift + tail) / divisor`, for the 17 digits that many programs write. The remainder is
 * carried to far more bits than a decimal of this length can come near to a tie.
 */
const longQuotient = (
  head: number,
  shift: number,
  tail: number,
  divisor: number
): number => {
  const high = head * shift
  const low = productError(head, shift) + tail
  const quotient = high / divisor
  const remainder =
    high - quotient * divisor - productError(quotient, divisor) + low
  return quotient + remainder / divisor
}

/** Reads numbers straight from bytes, to the same double as `Number` gives. */
export class DecimalReader {
  /** The last number. Returning it would cost an allocation. */
  value = 0.5
  /** The offset after it. */
  end = 0
  /** It had no fraction and no exponent. */
  isInteger = false

  /** False where there is no number. */
  read(bytes: Uint8Array, start: number, limit: number): boolean {
    const isNegative = bytes[start] === MINUS
    const firstDigit = isNegative ? start + 1 : start
    let at = firstDigit
    let head = 0
    let tail = 0
    let tailDigits = 0
    let dotAt = -1
    for (; at < limit; at++) {
      const digit = bytes[at]! - ZERO
      if (digit >>> 0 > 9) {
        if (digit !== DOT - ZERO || dotAt >= 0) break
        dotAt = at
      } else if (head < EXACT_LIMIT) head = head * 10 + digit
      else if (++tailDigits <= MAX_TAIL_DIGITS) tail = tail * 10 + digit
    }
    this.end = at
    this.isInteger = dotAt < 0
    if (at - firstDigit === (dotAt < 0 ? 0 : 1)) return false
    if (at < limit && (bytes[at]! | 0x20) === 0x65) {
      return this.readExponent(bytes, start, limit)
    }

    const decimals = dotAt < 0 ? 0 : at - dotAt - 1
    if (decimals > MAX_LONG_DECIMALS || tailDigits > MAX_TAIL_DIGITS) {
      return this.readSlowly(bytes, start)
    }
    const divisor = POWERS_OF_TEN[decimals]!
    // With no tail both operands are exact, so the one division rounds correctly.
    const size =
      tailDigits === 0
        ? head / divisor
        : longQuotient(head, POWERS_OF_TEN[tailDigits]!, tail, divisor)
    this.value = isNegative ? -size : size
    return true
  }

  private readExponent(
    bytes: Uint8Array,
    start: number,
    limit: number
  ): boolean {
    let at = this.end + 1
    if (bytes[at] === MINUS || bytes[at] === 0x2b) at++
    while (at < limit && bytes[at]! >= ZERO && bytes[at]! <= ZERO + 9) at++
    this.end = at
    this.isInteger = false
    return this.readSlowly(bytes, start)
  }

  private readSlowly(bytes: Uint8Array, start: number): boolean {
    this.value = Number(asciiText(bytes, start, this.end))
    return !Number.isNaN(this.value)
  }
}
