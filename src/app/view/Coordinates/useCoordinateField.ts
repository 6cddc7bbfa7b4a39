import { useRef, useState } from 'react'

import { formatCoordinates, parseCoordinates } from '/geo/coordinates'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'

import { useCoordinateFormat } from './useCoordinateFormat'

interface CoordinateEntry {
  value: string
  hint: string
  error: string | undefined
  onChangeText: (text: string) => void
  onBlur: () => void
}

export const EXAMPLE_PLACE: LonLat = [-0.12835, 51.50399]

export const useCoordinateField = (
  initial: LonLat | undefined,
  onChange: (lonLat: LonLat | null) => void
): CoordinateEntry => {
  const format = useCoordinateFormat()
  const [typed, setTyped] = useState<string | null>(null)
  const [place, setPlace] = useState<LonLat | null>(null)
  const [hasLeft, setHasLeft] = useState(false)
  const latest = useRef('')

  const read = async (text: string): Promise<void> => {
    const [found = null] = await parseCoordinates(text, format)
    if (latest.current !== text) return
    setPlace(found)
    onChange(found)
  }
  const example =
    typeof format === 'string'
      ? t('find.coordinates.example', {
          example: formatCoordinates(EXAMPLE_PLACE, format)
        })
      : t('find.coordinates.inGrid', { grid: format.name })

  return {
    value: typed ?? (initial ? formatCoordinates(initial, format) : ''),
    // Showing how the text was read catches a swapped latitude and longitude.
    hint: place
      ? t('find.coordinates.readAs', {
          place: formatCoordinates(place, 'decimal')
        })
      : example,
    error:
      hasLeft && typed && !place
        ? `${t('find.coordinates.unread')} ${example}`
        : undefined,
    onChangeText: text => {
      latest.current = text
      setTyped(text)
      setHasLeft(false)
      void read(text)
    },
    onBlur: () => setHasLeft(true)
  }
}
