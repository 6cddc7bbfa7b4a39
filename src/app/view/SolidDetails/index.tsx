import Box from 'lucide-react-native/icons/box'
import type { ReactElement } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import {
  isSolidLayer,
  lookOf,
  type SolidLayer
} from '/app/domain/scene/models/SolidLayer'
import { withLook } from '/app/domain/scene/services/footprints'
import { changeLayer } from '/app/view/data'
import { useStage } from '/app/view/Map/stage/contexts'
import { localBoxOf, type SolidLook } from '/geo/solids/Solid'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { NumberField } from '/ui/NumberField'
import { useSignal } from '/ui/signal'

import { PlaceFields } from './PlaceFields'
import { PointFields } from './PointFields'
import { TerrainFields } from './TerrainFields'

const MOST_LIFT = 10_000

const SolidFields = ({ layer }: { layer: SolidLayer }): ReactElement => {
  const { wants3d } = useStage()
  const { solid } = layer.source
  const look = lookOf(layer)
  const onChange = (changes: Partial<SolidLook>): void =>
    changeLayer(layer, withLook(layer, changes))

  return (
    <>
      {!useSignal(wants3d) && (
        <Button
          icon={Box}
          label={t('scene.show')}
          onPress={() => wants3d.set(true)}
        />
      )}
      {solid.kind === 'pointcloud' && (
        <PointFields cloud={solid} look={look} onChange={onChange} />
      )}
      {localBoxOf(solid) && <PlaceFields look={look} onChange={onChange} />}
      <NumberField
        label={t('scene.lift')}
        min={-MOST_LIFT}
        max={MOST_LIFT}
        value={look.lift}
        onChange={lift => onChange({ lift: lift ?? 0 })}
      />
    </>
  )
}

/** What a layer's details say of how it shows in 3D. */
export const SolidDetails = ({
  layer
}: {
  layer: Layer
}): ReactElement | null => {
  if (isSolidLayer(layer)) return <SolidFields layer={layer} />
  const canBeTerrain = layer.kind === 'raster' && layer.source.type !== 'wms'
  return canBeTerrain ? <TerrainFields layer={layer} /> : null
}
