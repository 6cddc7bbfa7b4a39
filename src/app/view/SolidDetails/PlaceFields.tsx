import type { ReactElement } from 'react'

import { useMapInsets, useViewport } from '/app/view/Map/stage'
import { MAX_LATITUDE } from '/geo/drawing/mercator'
import type { SolidLook } from '/geo/solids/Solid'
import { uncoveredCamera } from '/libs/map/framing'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { NumberField } from '/ui/NumberField'
import { Slider } from '/ui/Slider'

export interface LookProps {
  look: SolidLook
  onChange: (changes: Partial<SolidLook>) => void
}

const FURTHEST_LATITUDE = Math.floor(MAX_LATITUDE)
const rounded = (degrees: number): number => Number(degrees.toFixed(7))

/** For what has no place of its own on the Earth. */
export const PlaceFields = ({ look, onChange }: LookProps): ReactElement => {
  const camera = useViewport()?.camera
  const insets = useMapInsets()
  const moveHere = (): void => {
    if (!camera) return
    const { lon, lat } = uncoveredCamera(camera, insets)
    onChange({ lon, lat })
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('scene.place.here')}
        onPress={moveHere}
      />
      <NumberField
        label={t('scene.place.longitude')}
        min={-180}
        max={180}
        value={rounded(look.lon)}
        onChange={lon => lon !== null && onChange({ lon })}
      />
      <NumberField
        label={t('scene.place.latitude')}
        min={-FURTHEST_LATITUDE}
        max={FURTHEST_LATITUDE}
        value={rounded(look.lat)}
        onChange={lat => lat !== null && onChange({ lat })}
      />
      <Slider
        label={t('scene.place.heading')}
        min={0}
        max={359}
        unit="°"
        value={look.heading}
        onChange={heading => onChange({ heading })}
      />
      <NumberField
        label={t('scene.place.scale')}
        min={0.0001}
        max={10_000}
        value={look.scale}
        onChange={scale => scale !== null && onChange({ scale })}
      />
    </>
  )
}
