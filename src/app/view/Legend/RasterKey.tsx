import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { rasterLegend } from '/app/domain/rasters/services/rasterLegend'
import { useStyles } from '/app/theme'
import { Text } from '/ui/Text'

import { KeyTitle, RampKey } from './keyParts'
import { RampStrip } from './RampStrip'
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
          legend.classes.map(({ color, label }) => (
            <View key={label} style={[styles.row, styles.cell]}>
              <RampStrip colors={[color]} width={20} height={16} />
              <Text variant="small">{label}</Text>
            </View>
          ))
        )}
      </View>
    )
  )
}
