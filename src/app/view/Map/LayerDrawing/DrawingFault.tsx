import { type ReactElement, useState } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { errorText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'

import { useDrawingStatus } from './drawingStatus'

export const DrawingFault = ({
  layer
}: {
  layer: Layer
}): ReactElement | null => {
  const status = useDrawingStatus(layer.id)
  // It covers the map, which may still be all that the work needs. The layer's row goes on saying it.
  const [closedError, setClosedError] = useState<unknown>()
  if (status.state !== 'failed' || status.error === closedError) return null

  return (
    <Notice
      tone="error"
      title={t('drawing.failedTitle', { name: layer.name })}
      message={errorText(status.error)}
    >
      <Button
        variant="text"
        label={t('common.close')}
        onPress={() => setClosedError(status.error)}
      />
      <Button
        variant="secondary"
        label={t('common.retry')}
        onPress={status.retry}
      />
    </Notice>
  )
}
