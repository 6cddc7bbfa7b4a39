import type { ReactElement } from 'react'

import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { TextField } from '/ui/TextField'

import { useCoordinateField } from './useCoordinateField'

interface CoordinateFieldProps {
  label?: string
  /** Shown until the user types. */
  initial?: LonLat
  /** Null while the text is no place. */
  onChange: (lonLat: LonLat | null) => void
  onSubmit?: () => void
  autoFocus?: boolean
}

/** Takes degrees, UTM, MGRS and grid coordinates. */
export const CoordinateField = ({
  label = t('find.coordinates.label'),
  initial,
  onChange,
  onSubmit,
  autoFocus
}: CoordinateFieldProps): ReactElement => (
  <TextField
    {...useCoordinateField(initial, onChange)}
    label={label}
    autoFocus={autoFocus}
    autoCorrect={false}
    autoCapitalize="characters"
    selectTextOnFocus
    onSubmitEditing={onSubmit}
  />
)
