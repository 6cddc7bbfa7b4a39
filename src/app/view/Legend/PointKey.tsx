import type { ReactElement } from 'react'
import { View } from 'react-native'

import { lookOf, type SolidLayer } from '/app/domain/scene/models/SolidLayer'
import {
  classColor,
  className,
  HEIGHT_COLORS
} from '/app/domain/scene/services/pointColors'
import { useStyles } from '/app/theme'
import { useSettings } from '/app/view/data'
import { formatHeight } from '/geo/measure/format'
import { Row } from '/ui/Stack'
import { Text } from '/ui/Text'

import { RampStrip } from './RampStrip'
import { makeStyles } from './styles'

const RAMP_WIDTH = 150

export const hasPointKey = (layer: SolidLayer): boolean =>
  layer.kind === 'pointcloud' && lookOf(layer).coloring !== 'color'

export const PointKey = ({ layer }: { layer: SolidLayer }): ReactElement => {
  const styles = useStyles(makeStyles)
  const { units } = useSettings()
  const { solid } = layer.source

  return (
    <View>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={styles.layerName}
      >
        {layer.name}
      </Text>
      {solid.kind === 'pointcloud' && lookOf(layer).coloring === 'class' ? (
        Object.keys(solid.classCounts).map(code => (
          <View key={code} style={[styles.row, styles.inset]}>
            <RampStrip colors={[classColor(Number(code))]} width={18} />
            <Text variant="small" style={styles.label}>
              {className(Number(code))}
            </Text>
          </View>
        ))
      ) : (
        <View style={styles.heat}>
          <RampStrip colors={HEIGHT_COLORS} width={RAMP_WIDTH} height={12} />
          <Row style={[styles.heatEnds, { width: RAMP_WIDTH }]}>
            {solid.heights.map((height, end) => (
              <Text key={end} variant="caption">
                {formatHeight(height, units)}
              </Text>
            ))}
          </Row>
        </View>
      )}
    </View>
  )
}
