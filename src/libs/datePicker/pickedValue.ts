import { format, parseISO } from 'date-fns'

import type { DatePickerProps } from './types'

export const pickedValue = (
  mode: DatePickerProps['mode'],
  date: Date
): string => (mode === 'day' ? format(date, 'yyyy-MM-dd') : date.toISOString())

/** Unlike `new Date`, this reads a day as local midnight, so that it shows as the same day. */
export const shownDate = (value: string | null): Date | null => {
  const date = parseISO(value ?? '')
  return Number.isNaN(date.getTime()) ? null : date
}
