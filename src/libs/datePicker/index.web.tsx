import { format } from 'date-fns'
import type { CSSProperties, ReactElement } from 'react'
import { View } from 'react-native'

import { pickedValue, shownDate } from './pickedValue'
import type { DatePickerProps } from './types'

const INPUTS = {
  day: { type: 'date', pattern: 'yyyy-MM-dd' },
  instant: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" }
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer'
}

export const DatePicker = ({
  mode,
  value,
  onChange,
  label,
  disabled,
  children
}: DatePickerProps): ReactElement => {
  const date = shownDate(value)
  return (
    <View>
      {children}
      <input
        type={INPUTS[mode].type}
        aria-label={label}
        disabled={disabled}
        style={cover}
        value={date ? format(date, INPUTS[mode].pattern) : ''}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => {
          const picked = shownDate(event.target.value)
          onChange(picked && pickedValue(mode, picked))
        }}
      />
    </View>
  )
}
