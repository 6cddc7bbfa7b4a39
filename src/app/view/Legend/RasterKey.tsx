import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { rasterLegend } from '/app/domain/rasters/services/rasterLegend'
import { useStyles } from '/app/theme'

import { ClassKey, KeyTitle, RampKey } from './keyParts'
import { makeStyles } from './styles'

export const RasterKey = ({
  layer
}: {
  layer: RasterLayer
}): ReactElement | null => {
  const styles = useStyles(makeStyles)
  const legend = rasterLegend(layer)

  return (
    legend && (
      <View>
        <KeyTitle title={legend.title} />
        {legend.kind === 'ramp' ? (
          <RampKey {...legend} />
        ) : (
          <View style={styles.columns}>
            {legend.classes.map(entry => (
              <ClassKey key={entry.label} {...entry} />
            ))}
          </View>
        )}
      </View>
    )
  )
}
