import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Layer } from '/app/domain/layers/models/Layer'
import {
  isSolidLayer,
  lookOf,
  type SolidLayer
} from '/app/domain/scene/models/SolidLayer'
import {
  classColor,
  className,
  HEIGHT_COLORS
} from '/app/domain/scene/services/pointColors'
import { useSettings } from '/app/view/data'
import { formatHeight } from '/geo/measure/format'

import { ClassKey, KeyTitle, RampKey } from './keyParts'

export const hasPointKey = (layer: Layer): layer is SolidLayer =>
  isSolidLayer(layer) &&
  layer.visible &&
  layer.kind === 'pointcloud' &&
  lookOf(layer).coloring !== 'color'

export const PointKey = ({ layer }: { layer: SolidLayer }): ReactElement => {
  const { units } = useSettings()
  const { solid } = layer.source
  const [low, high] = solid.heights

  return (
    <View>
      <KeyTitle title={layer.name} />
      {solid.kind === 'pointcloud' && lookOf(layer).coloring === 'class' ? (
        Object.keys(solid.classCounts)
          .map(Number)
          .map(code => (
            <ClassKey
              key={code}
              color={classColor(code)}
              label={className(code)}
            />
          ))
      ) : (
        <RampKey
          colors={HEIGHT_COLORS}
          low={formatHeight(low, units)}
          high={formatHeight(high, units)}
        />
      )}
    </View>
  )
}
