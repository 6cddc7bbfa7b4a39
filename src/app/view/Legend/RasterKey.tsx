import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { rasterLegend } from '/app/domain/rasters/services/rasterLegend'

import { ClassKey, KeyTitle, RampKey } from './keyParts'

export const RasterKey = ({
  layer
}: {
  layer: RasterLayer
}): ReactElement | null => {
  const legend = rasterLegend(layer)

  return (
    legend && (
      <View>
        <KeyTitle title={legend.title} />
        {legend.kind === 'ramp' ? (
          <RampKey {...legend} />
        ) : (
          legend.classes.map(entry => <ClassKey key={entry.label} {...entry} />)
        )}
      </View>
    )
  )
}
