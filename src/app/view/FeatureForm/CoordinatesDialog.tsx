import { type ReactElement, useState } from 'react'

import { CoordinateField } from '/app/view/Coordinates/CoordinateField'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'

interface CoordinatesDialogProps {
  onPlace: (lonLat: LonLat) => void
  onClose: () => void
}

export const CoordinatesDialog = ({
  onPlace,
  onClose
}: CoordinatesDialogProps): ReactElement => {
  const [typed, setTyped] = useState<LonLat | null>(null)
  const place = (): void => {
    if (typed) onPlace(typed)
  }
  return (
    <Dialog
      title={t('collecting.place.type')}
      onClose={onClose}
      actions={
        <Button
          grow
          label={t('collecting.place.confirm')}
          disabled={!typed}
          onPress={place}
        />
      }
    >
      <CoordinateField autoFocus onChange={setTyped} onSubmit={place} />
    </Dialog>
  )
}
