import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { Row } from '/ui/Stack'
import { Text } from '/ui/Text'

import { RampStrip } from './RampStrip'
import { makeStyles } from './styles'

const RAMP_WIDTH = 126

export const KeyTitle = ({ title }: { title: string }): ReactElement => (
  <Text
    variant="caption"
    color="textSecondary"
    numberOfLines={2}
    style={useStyles(makeStyles).layerName}
  >
    {title}
  </Text>
)

interface RampKeyProps {
  colors: string[]
  low: string
  high: string
}

export const RampKey = ({ colors, low, high }: RampKeyProps): ReactElement => {
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.heat}>
      <RampStrip colors={colors} width={RAMP_WIDTH} height={12} />
      <Row style={[styles.heatEnds, { width: RAMP_WIDTH }]}>
        <Text variant="caption">{low}</Text>
        <Text variant="caption">{high}</Text>
      </Row>
    </View>
  )
}

export const ClassKey = ({
  color,
  label
}: {
  color: string
  label: string
}): ReactElement => {
  const styles = useStyles(makeStyles)
  return (
    <View style={[styles.row, styles.cell]}>
      <RampStrip colors={[color]} width={20} height={16} />
      <Text variant="small">{label}</Text>
    </View>
  )
}
