import { hsl, rgb } from 'd3-color'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { t } from '/locales/translate'
import { Slider } from '/ui/Slider'
import { Stack } from '/ui/Stack'
import { TextField } from '/ui/TextField'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

const PRESETS = {
  red: '#d7263d',
  orange: '#e0561b',
  amber: '#f4a300',
  yellow: '#f7e04a',
  lime: '#7cb518',
  green: '#11916a',
  teal: '#12b5cb',
  blue: '#1f78d1',
  purple: '#7b45c9',
  pink: '#d12f7a',
  brown: '#8c5a3c',
  grey: '#8d939c',
  black: '#1d212a',
  white: '#ffffff'
} as const
const HEX = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i

export const ColorDot = ({ color }: { color: string }): ReactElement => (
  <View style={[useStyles(makeStyles).dot, { backgroundColor: color }]} />
)

interface ColorPickerProps {
  /** As `#rrggbb`. */
  value: string
  onChange: (color: string) => void
}

export const ColorPicker = ({
  value,
  onChange
}: ColorPickerProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const [typed, setTyped] = useState<string | null>(null)
  // Hex loses the hue of a grey and rounds the rest, which would make the sliders creep.
  const [mixed, setMixed] = useState(() => hsl(value))
  const { h, s, l } = mixed.formatHex() === value ? mixed : hsl(value)
  const [hue, saturation] = [h || 0, s || 0]
  const mix = (...parts: [number, number, number]): void => {
    setMixed(hsl(...parts))
    onChange(hsl(...parts).formatHex())
  }

  return (
    <Stack gap="s">
      <View
        role="radiogroup"
        aria-label={t('common.color.presets')}
        style={styles.grid}
      >
        {(Object.keys(PRESETS) as (keyof typeof PRESETS)[]).map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={PRESETS[name] === value}
            aria-label={t(`common.color.${name}`)}
            onPress={() => onChange(PRESETS[name])}
            style={styles.cell}
          >
            <View
              style={[styles.ring, PRESETS[name] === value && styles.chosen]}
            >
              <ColorDot color={PRESETS[name]} />
            </View>
          </Touchable>
        ))}
      </View>
      <Slider
        label={t('common.color.hue')}
        min={0}
        max={360}
        step={5}
        unit="°"
        value={Math.round(hue)}
        onChange={next => mix(next, saturation, l)}
      />
      <Slider
        label={t('common.color.saturation')}
        min={0}
        max={100}
        step={5}
        unit="%"
        value={Math.round(saturation * 100)}
        onChange={next => mix(hue, next / 100, l)}
      />
      <Slider
        label={t('common.color.lightness')}
        min={0}
        max={100}
        step={5}
        unit="%"
        value={Math.round(l * 100)}
        onChange={next => mix(hue, saturation, next / 100)}
      />
      <TextField
        label={t('common.color.hex')}
        value={typed ?? value}
        error={
          typed === null || HEX.test(typed) ? null : t('common.color.badHex')
        }
        autoCapitalize="none"
        autoCorrect={false}
        onBlur={() => setTyped(null)}
        onChangeText={text => {
          setTyped(text.trim())
          if (HEX.test(text.trim()))
            onChange(rgb(text.trim().replace(/^#?/, '#')).formatHex())
        }}
      />
    </Stack>
  )
}
