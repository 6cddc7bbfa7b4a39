import { useCallback, useMemo, useState } from 'react'

import type { ParamValues } from '/app/domain/tools/models/Param'
import type { Tool } from '/app/domain/tools/models/Tool'
import { useMapPress, useMapSources } from '/app/view/Map/stage'
import { wrapLongitude } from '/geo/geometry/longitude'
import type { LonLat } from '/geo/types'
import { highlightSource } from '/libs/map/highlight'
import type { MapPress } from '/libs/map/types'

export interface PlacePicking {
  /** The parameter that the next tap on the map fills. */
  target: string | null
  /** The last place that a tap gave each parameter. */
  tapped: Record<string, LonLat>
  aimAt: (name: string) => void
}

/** Marks a tool's places on the map, and takes them from taps, one after the other. */
export const usePlacePicking = (
  tool: Tool,
  values: ParamValues,
  change: (name: string, value: LonLat) => void
): PlacePicking => {
  const names = Object.keys(tool.params).filter(
    name => tool.params[name]?.kind === 'place'
  )
  const [aimedAt, setAimedAt] = useState<string | null>(null)
  const [tapped, setTapped] = useState<PlacePicking['tapped']>({})
  const target = aimedAt ?? names.find(name => !values[name]) ?? null

  // With no place to take, a tap must still not open a feature and so lose the form.
  useMapPress(
    useCallback(
      ({ lonLat: [lon, lat] }: MapPress) => {
        if (!target) return
        const place: LonLat = [wrapLongitude(lon), lat]
        change(target, place)
        setTapped(now => ({ ...now, [target]: place }))
        setAimedAt(null)
      },
      [target, change]
    )
  )

  const places = JSON.stringify(
    names.map(name => values[name]).filter(Array.isArray)
  )
  useMapSources(
    'highlight',
    useMemo(() => {
      const coordinates = JSON.parse(places) as LonLat[]
      return coordinates.length > 0
        ? [highlightSource({ type: 'MultiPoint', coordinates })]
        : []
    }, [places])
  )

  return { target, tapped, aimAt: setAimedAt }
}
