import { type ReactElement, useState } from 'react'

import { crsLabel } from '/geo/crs/crsLabel'
import type { Crs, LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { PickerField } from '/ui/Select/PickerField'

import { CrsDialog } from './CrsDialog'

interface CrsPickerProps {
  value: Crs | null
  onChange: (crs: Crs) => void
  /** The systems made for this place come first. */
  near?: LonLat
  hint?: string
  error?: string
}

/** A field that opens the searchable list of coordinate systems. */
export const CrsPicker = ({
  value,
  onChange,
  near,
  ...field
}: CrsPickerProps): ReactElement => {
  const [open, setOpen] = useState(false)

  return (
    <>
      <PickerField
        {...field}
        label={t('files.crs.label')}
        text={value && crsLabel(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CrsDialog
          chosenCode={value?.code}
          near={near}
          onClose={() => setOpen(false)}
          onChoose={crs => {
            setOpen(false)
            onChange(crs)
          }}
        />
      )}
    </>
  )
}
