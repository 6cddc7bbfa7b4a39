import { type ReactElement, useEffect, useEffectEvent } from 'react'

import { useCoordinateFormat } from '/app/view/Coordinates/useCoordinateFormat'
import { Crosshair } from '/app/view/EditShape/Crosshair'
import {
  useMap,
  useMapOverlay,
  useMapPress,
  useViewport
} from '/app/view/Map/stage'
import { useCloseUp } from '/app/view/Position/useCloseUp'
import { formatCoordinates } from '/geo/coordinates'
import { wrapLongitude } from '/geo/geometry/longitude'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { Button } from '/ui/Button'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import type { Position } from './usePosition'

const CROSSHAIR = <Crosshair />
/** The crosshair is at the centre of the whole map. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }

/** The map moves under a crosshair, so that no finger hides the spot. */
export const PlaceBar = ({
  position
}: {
  position: Position
}): ReactElement => {
  const map = useMap()
  const closeUp = useCloseUp()
  const format = useCoordinateFormat()
  const camera = useViewport({ live: true })?.camera
  const centre: LonLat | undefined = camera && [
    wrapLongitude(camera.lon),
    camera.lat
  ]

  useMapOverlay(CROSSHAIR)
  useMapPress(({ lonLat: [lon, lat] }) =>
    map.moveTo({ lon, lat }, { insets: NO_INSETS, durationMs: 0 })
  )
  const startNearby = useEffectEvent(() => {
    const known = position.capture ?? position.gps.lastFix
    if (known) closeUp(known.lonLat, NO_INSETS)
  })
  useEffect(() => startNearby(), [])

  return (
    <Bar label={t('collecting.place.title')}>
      <Stack gap="none">
        <Text variant="strong" align="center">
          {centre && formatCoordinates(centre, format)}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {t('collecting.place.hint')}
        </Text>
      </Stack>
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => position.setPlacing(false)}
        />
        <Button
          grow
          label={t('collecting.place.confirm')}
          disabled={!centre}
          onPress={() => centre && position.place(centre)}
        />
      </Row>
    </Bar>
  )
}
