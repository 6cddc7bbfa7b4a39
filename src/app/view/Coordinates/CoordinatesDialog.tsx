import { type ReactElement, useState } from 'react'

import { CoordinateField } from '/app/view/Coordinates/CoordinateField'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'

export const CoordinatesDialog = ({
  onAnswer
}: {
  onAnswer: (lonLat: LonLat | null) => void
}): ReactElement => {
  const [place, setPlace] = useState<LonLat | null>(null)
  const submit = (): void => void (place && onAnswer(place))

  return (
    <Dialog
      title={t('editing.typeCoordinates')}
      onClose={() => onAnswer(null)}
      actions={
        <Button
          grow
          label={t('editing.place')}
          disabled={!place}
          onPress={submit}
        />
      }
    >
      <CoordinateField autoFocus onChange={setPlace} onSubmit={submit} />
    </Dialog>
  )
}
