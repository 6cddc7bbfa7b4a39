import type { ReactNode } from 'react'

export interface DatePickerProps {
  /** A day is `2026-03-01` in every time zone. An instant is ISO text in UTC, picked in local time. */
  mode: 'day' | 'instant'
  value: string | null
  /** Null when the browser's own Clear is used. */
  onChange: (value: string | null) => void
  /** The accessible name. */
  label: string
  disabled?: boolean
  /** The field as it looks; pressing it opens the system's picker. */
  children: ReactNode
}
