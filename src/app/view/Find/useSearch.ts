import { useEffect, useEffectEvent, useState } from 'react'

import {
  type LayerMatches,
  searchLayer
} from '/app/domain/finding/services/searchLayer'
import { searchWords } from '/app/domain/finding/services/searchSql'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useCoordinateFormat } from '/app/view/Coordinates/useCoordinateFormat'
import { parseCoordinates } from '/geo/coordinates'
import type { LonLat } from '/geo/types'
import { errorText } from '/locales/translate'

const TYPING_PAUSE_MS = 150

export interface Search {
  /** The text that these results are for. */
  text: string
  places: LonLat[]
  /** By layer id. */
  found: Record<string, LayerMatches>
  isDone: boolean
  error: string | null
}

const NOTHING: Search = {
  text: '',
  places: [],
  found: {},
  isDone: true,
  error: null
}

/** Searches as the user types. Each new letter, and leaving the panel, stops the search before it. */
export const useSearch = (text: string, layers: FeatureLayer[]): Search => {
  const format = useCoordinateFormat()
  const [search, setSearch] = useState(NOTHING)

  const run = useEffectEvent(async (signal: AbortSignal) => {
    const update = (change: (now: Search) => Partial<Search>): void => {
      if (!signal.aborted) setSearch(now => ({ ...now, ...change(now) }))
    }
    const places = await parseCoordinates(text, format)
    update(() => ({ ...NOTHING, text, places, isDone: false }))

    // Small layers first, so that a large one holds up none of them.
    for (const layer of [...layers].sort(
      (a, b) => a.table.featureCount - b.table.featureCount
    )) {
      if (signal.aborted) return
      await searchLayer(layer, text, signal, matches =>
        update(({ found }) => ({ found: { ...found, [layer.id]: matches } }))
      ).catch((error: unknown) => update(() => ({ error: errorText(error) })))
    }
    update(() => ({ isDone: true }))
  })

  const isBlank = searchWords(text).length === 0
  useEffect(() => {
    if (isBlank) return
    const work = new AbortController()
    const timer = setTimeout(() => void run(work.signal), TYPING_PAUSE_MS)
    return () => {
      clearTimeout(timer)
      work.abort()
    }
  }, [text, isBlank, format])

  if (isBlank) return NOTHING
  return search.text === text ? search : { ...search, isDone: false }
}
