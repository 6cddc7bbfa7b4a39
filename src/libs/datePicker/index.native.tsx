import SystemPicker, {
  DateTimePickerAndroid
} from '@react-native-community/datetimepicker'
import { type ReactElement, useState } from 'react'
import { Platform, Pressable, View } from 'react-native'

import { pickedValue, shownDate } from './pickedValue'
import type { DatePickerProps } from './types'

const openDialog = (
  mode: 'date' | 'time',
  value: Date,
  onPick: (date: Date) => void
): void =>
  DateTimePickerAndroid.open({
    mode,
    value,
    onValueChange: (_, date) => onPick(date)
  })

export const DatePicker = ({
  mode,
  value,
  onChange,
  label,
  disabled,
  children
}: DatePickerProps): ReactElement => {
  const [isCalendarShown, setCalendarShown] = useState(false)
  const date = shownDate(value) ?? new Date()
  const pick = (picked: Date): void => onChange(pickedValue(mode, picked))

  const open = (): void => {
    if (Platform.OS === 'android') {
      // Android has no dialog for a date and a time together.
      openDialog(
        'date',
        date,
        mode === 'day' ? pick : day => openDialog('time', day, pick)
      )
      return
    }
    // The calendar opens with today chosen, and a tap on the chosen day sends no event.
    if (value === null && !isCalendarShown) pick(date)
    setCalendarShown(!isCalendarShown)
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={open}
      >
        <View pointerEvents="none">{children}</View>
      </Pressable>
      {isCalendarShown && (
        <SystemPicker
          display="inline"
          mode={mode === 'day' ? 'date' : 'datetime'}
          value={date}
          onValueChange={(_, picked) => pick(picked)}
        />
      )}
    </View>
  )
}
