import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'

import { watchReadings } from '/app/domain/position/services/freshFix'
import {
  isFresh,
  MAX_FIX_AGE_MS,
  type Reading
} from '/app/domain/position/services/freshness'
import {
  useMap,
  useMapMove,
  useMapSent,
  useMapSources,
  useViewport
} from '/app/view/Map/stage'
import { distanceAndBearing } from '/geo/measure'
import type { LonLat } from '/geo/types'
import { compass } from '/libs/compass'
import type { LocationFault } from '/libs/location/types'
import { permissions } from '/libs/permissions'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toast } from '/ui/Toast'

import { positionSource } from './positionSource'

export type LocateMode = 'off' | 'following' | 'showing'

const STREET_ZOOM = 16
const PATIENCE_MS = 15_000
/** Redrawing for every tremor of the compass would keep the map busy. */
const HEADING_STEP = 5
/** A place this near the last fix is taken to be the user's own. */
const OWN_PLACE_M = 10

const explainDenial = async (): Promise<void> => {
  const { openSettings } = permissions
  const agreed = await confirm({
    title: t('map.locate.deniedTitle'),
    message: t(
      openSettings ? 'map.locate.denied' : 'map.locate.deniedInBrowser'
    ),
    action: t(openSettings ? 'map.locate.openSettings' : 'common.ok'),
    cancel: openSettings ? undefined : null
  })
  if (agreed) await openSettings?.()
}

const explainNoFix = (): void =>
  toast(t('map.locate.noFix'), { tone: 'warning' })

export const useLocate = (): { mode: LocateMode; onPress: () => void } => {
  const map = useMap()
  const camera = useViewport()?.camera
  const [mode, setMode] = useState<LocateMode>('off')
  const [position, setPosition] = useState<{
    reading: Reading
    fresh: boolean
  } | null>(null)
  const [heading, setHeading] = useState<number | null>(null)
  const lastFix = useRef<LonLat>(null)
  const watching = mode !== 'off'

  const centreOn = (
    {
      fix: {
        lonLat: [lon, lat]
      }
    }: Reading,
    zoomIn: boolean
  ): void =>
    map.moveTo(
      {
        lon,
        lat,
        ...(zoomIn && { zoom: Math.max(camera?.zoom ?? 0, STREET_ZOOM) })
      },
      { durationMs: zoomIn ? 0 : 400 }
    )

  const onReading = useEffectEvent((reading: Reading) => {
    const moved =
      String(reading.fix.lonLat) !== String(position?.reading.fix.lonLat)
    lastFix.current = reading.fix.lonLat
    if (mode === 'following' && moved) centreOn(reading, position === null)
    setPosition({ reading, fresh: isFresh(reading, Date.now()) })
  })
  const onFault = useEffectEvent((fault: LocationFault) => {
    if (fault === 'denied') {
      setMode('off')
      void explainDenial()
    } else if (!position) explainNoFix()
  })

  useEffect(() => {
    if (!watching) return
    const stops = [
      watchReadings({
        onReading: reading => onReading(reading),
        onFault: fault => onFault(fault)
      }),
      compass.watch(degrees =>
        setHeading(Math.round(degrees / HEADING_STEP) * HEADING_STEP)
      )
    ]
    return () => {
      for (const stop of stops) stop()
      lastFix.current = null
      setPosition(null)
    }
  }, [watching])

  useEffect(() => {
    if (!watching || position?.fresh === false) return
    const timer = position
      ? setTimeout(
          () => setPosition({ ...position, fresh: false }),
          MAX_FIX_AGE_MS
        )
      : setTimeout(explainNoFix, PATIENCE_MS)
    return () => clearTimeout(timer)
  }, [watching, position])

  useMapMove(
    (_, byUser) => byUser && mode === 'following' && setMode('showing')
  )
  // Or the next fix would pull the map back from the feature or layer that was asked for.
  useMapSent(lonLat => {
    if (mode !== 'following' || !lastFix.current) return
    const isElsewhere =
      !lonLat ||
      distanceAndBearing(lastFix.current, lonLat).distanceM > OWN_PLACE_M
    if (isElsewhere) setMode('showing')
  })
  useMapSources(
    'position',
    useMemo(
      () =>
        position && camera
          ? [
              positionSource(
                position.reading.fix,
                position.fresh,
                heading,
                camera
              )
            ]
          : [],
      [position, heading, camera]
    )
  )

  return {
    mode,
    onPress: () => {
      setMode(mode === 'following' ? 'off' : 'following')
      if (mode === 'showing' && position) centreOn(position.reading, true)
    }
  }
}
