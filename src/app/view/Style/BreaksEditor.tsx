import { type ReactElement, useRef, useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Svg, { Rect } from 'react-native-svg'

import type { Style } from '/app/domain/styling/models/Style'
import { useStyles, useTheme } from '/app/theme'
import type { Distribution } from '/geo/classify/distribution'
import { deviceLocale, t } from '/locales/translate'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { makeStyles } from './styles'

interface BreaksEditorProps {
  distribution: Distribution
  style: Style
  onMove: (index: number, value: number) => void
}

const DRAG_START = 3

/** The field's histogram in the classes' colours, with a handle on each break. */
export const BreaksEditor = ({
  distribution: { min, max, histogram },
  style,
  onMove
}: BreaksEditorProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const [width, setWidth] = useState(1)
  const held = useRef(0)
  const span = max - min || 1
  const tallest = Math.max(...histogram)
  const inner = style.breaks.slice(1, -1)
  const colorAt = (value: number): string =>
    (style.varies === 'color' &&
      style.ramp[inner.filter(limit => limit <= value).length]) ||
    style.color

  // A finger cannot place more than about a hundred steps, so a dragged break is a round number.
  const power = Math.floor(Math.log10(span / 100))
  const valueAt = (x: number): number =>
    Number(`${Math.round((min + (x / width) * span) / 10 ** power)}e${power}`)
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_START, DRAG_START])
    .onBegin(({ x }) => {
      const distances = inner.map(limit =>
        Math.abs(limit - (min + (x / width) * span))
      )
      held.current = distances.indexOf(Math.min(...distances)) + 1
    })
    .onUpdate(({ x }) => onMove(held.current, valueAt(x)))

  return (
    <Stack gap="xs">
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('styling.histogram')}
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg
            width="100%"
            height={78}
            viewBox={`0 0 ${histogram.length} 1`}
            preserveAspectRatio="none"
          >
            <Rect width={histogram.length} height={1} fill={colors.muted} />
            {histogram.map((count, bin) => {
              const height = count === 0 ? 0 : Math.max(0.03, count / tallest)
              return (
                <Rect
                  key={bin}
                  x={bin + 0.05}
                  width={0.9}
                  y={1 - height}
                  height={height}
                  fill={colorAt(min + ((bin + 0.5) * span) / histogram.length)}
                />
              )
            })}
          </Svg>
          {inner.map((limit, index) => (
            <View
              key={index}
              style={[
                styles.handle,
                {
                  left: `${Math.min(100, Math.max(0, ((limit - min) / span) * 100))}%`
                }
              ]}
            >
              <View style={styles.handleLine} />
              <View style={styles.handleKnob} />
            </View>
          ))}
        </View>
      </GestureDetector>
      <Row style={styles.ends}>
        {[
          min.toLocaleString(deviceLocale),
          t('styling.dragBreaks'),
          max.toLocaleString(deviceLocale)
        ].map((text, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {text}
          </Text>
        ))}
      </Row>
    </Stack>
  )
}
