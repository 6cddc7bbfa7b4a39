import { type ReactElement, useState } from 'react'

import type { Offset } from '/app/domain/position/models/Capture'
import { LengthField } from '/app/view/Position/LengthField'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'
import { NumberField } from '/ui/NumberField'
import { Text } from '/ui/Text'

interface OffsetDialogProps {
  offset: Offset | null
  onChange: (offset: Offset | null) => void
  onClose: () => void
}

export const OffsetDialog = ({
  offset,
  onChange,
  onClose
}: OffsetDialogProps): ReactElement => {
  const [distanceM, setDistanceM] = useState(offset?.distanceM ?? null)
  const [bearing, setBearing] = useState(offset?.bearing ?? null)
  const [wasTried, setTried] = useState(false)
  const isBearing = bearing !== null && bearing <= 360
  const finish = (next: Offset | null): void => {
    onChange(next)
    onClose()
  }
  const apply = (): void =>
    distanceM && isBearing ? finish({ distanceM, bearing }) : setTried(true)

  return (
    <Dialog
      title={t('collecting.offset.open')}
      onClose={onClose}
      actions={
        <>
          <Button
            grow
            variant="secondary"
            label={t(offset ? 'common.remove' : 'common.cancel')}
            onPress={offset ? () => finish(null) : onClose}
          />
          <Button grow label={t('collecting.offset.apply')} onPress={apply} />
        </>
      }
    >
      <Text>{t('collecting.offset.message')}</Text>
      <LengthField
        autoFocus
        label={t('collecting.offset.distance')}
        error={wasTried && !distanceM ? t('collecting.errors.required') : null}
        metres={distanceM}
        onChange={setDistanceM}
      />
      <NumberField
        label={t('collecting.offset.bearing')}
        hint={t('collecting.offset.bearingHint')}
        error={
          wasTried && !isBearing ? t('collecting.offset.bearingHint') : null
        }
        min={0}
        value={bearing}
        onChange={setBearing}
        onSubmitEditing={apply}
      />
    </Dialog>
  )
}
