import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import type { Bar } from '/app/domain/table/models/Statistics'
import { useStyles, useTheme } from '/app/theme'
import { countText, valueText } from '/app/view/Table/valueText'
import type { FieldType } from '/geo/fields'
import { t } from '/locales/translate'
import { Row } from '/ui/Stack'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

const THICKNESS = 14

const labelOf = (type: FieldType, bar: Bar): string => {
  if ('value' in bar) return valueText(type, bar.value)
  const ends = {
    from: valueText(type, bar.from),
    below: valueText(type, bar.below)
  }
  if (bar.from === null)
    return t(bar.below === null ? 'table.bins.all' : 'table.bins.below', ends)
  return t(bar.below === null ? 'table.bins.from' : 'table.bins.between', ends)
}

interface BarChartProps {
  type: FieldType
  bars: Bar[]
  onPress: (bar: Bar) => void
}

/** The bars lie on their side, so that each has room for its label and for a thumb. */
export const BarChart = ({
  type,
  bars,
  onPress
}: BarChartProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const longest = Math.max(1, ...bars.map(({ count }) => count))

  return (
    <View>
      {bars.map(bar => {
        const label = labelOf(type, bar)
        const isNulls = 'value' in bar && bar.value === null
        const percent = bar.count && Math.max(1, (100 * bar.count) / longest)
        return (
          <Touchable
            key={bar.filterText}
            aria-label={`${label}: ${countText(bar.count)}`}
            disabled={bar.count === 0}
            onPress={() => onPress(bar)}
            style={styles.bar}
          >
            <Row>
              <Text variant="small" numberOfLines={1} style={styles.barLabel}>
                {label}
              </Text>
              <Text variant="label">{countText(bar.count)}</Text>
            </Row>
            <Svg width="100%" height={THICKNESS}>
              <Rect
                width="100%"
                height={THICKNESS}
                rx={3}
                fill={colors.muted}
              />
              <Rect
                width={`${percent}%`}
                height={THICKNESS}
                rx={3}
                fill={isNulls ? colors.fieldBorder : colors.primary}
              />
            </Svg>
          </Touchable>
        )
      })}
    </View>
  )
}
