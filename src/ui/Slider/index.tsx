import NativeSlider from '@react-native-community/slider'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import { TOUCH_TARGET, useTheme } from '/app/theme'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

interface SliderProps {
  label: string
  value: number
  min: number
  max: number
  step?: number
  /** Follows the value, such as `%`. */
  unit?: string
  /** On every move. */
  onChange: (value: number) => void
}

const TRACK = { flex: 1, height: TOUCH_TARGET }

/** The buttons give an exact value, to a keyboard as well as to a cold thumb. */
export const Slider = ({
  label,
  value,
  min,
  max,
  step = 1,
  unit = '',
  onChange
}: SliderProps): ReactElement => {
  const { colors } = useTheme()
  const set = (next: number): void => {
    const stepped = Number(Math.min(max, Math.max(min, next)).toFixed(3))
    if (stepped !== value) onChange(stepped)
  }

  return (
    <Stack gap="none">
      <Row>
        <Stack grow>
          <Text variant="small">{label}</Text>
        </Stack>
        <Text variant="label">{`${value}${unit}`}</Text>
      </Row>
      <Row gap="xs">
        <IconButton
          icon={Minus}
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => set(value - step)}
        />
        <NativeSlider
          aria-label={label}
          // The native slider does not read `aria-label`.
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          style={TRACK}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.primary}
          onValueChange={set}
        />
        <IconButton
          icon={Plus}
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => set(value + step)}
        />
      </Row>
    </Stack>
  )
}
