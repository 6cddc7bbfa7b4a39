import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactElement } from 'react'

import { useCoordinateField } from '/app/view/Coordinates/useCoordinateField'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { TextField } from '/ui/TextField'

interface PlaceFieldProps {
  label: string
  error: string | undefined
  value: LonLat | null
  /** The next tap on the map goes here. */
  isPicking: boolean
  onPick: () => void
  onChange: (place: LonLat | null) => void
}

export const PlaceField = ({
  label,
  error,
  value,
  isPicking,
  onPick,
  onChange
}: PlaceFieldProps): ReactElement => {
  const entry = useCoordinateField(value ?? undefined, onChange)

  return (
    <TextField
      {...entry}
      label={label}
      hint={isPicking ? t('tools.form.tapMap') : entry.hint}
      error={entry.error ?? error}
      autoCorrect={false}
      autoCapitalize="characters"
      trailing={
        <IconButton
          icon={MapPin}
          label={t('tools.form.pickOnMap', { label })}
          onPress={onPick}
        />
      }
    />
  )
}
