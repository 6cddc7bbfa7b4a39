import { skipToken, useQuery } from '@tanstack/react-query'
import { type ReactElement, useId } from 'react'

import { openForm } from '/app/domain/collecting/services/openForm'
import { unmeasured } from '/app/domain/position/services/capture'
import { useFeatureLayer } from '/app/view/Map/stage'
import type { CollectingPanels } from '/app/view/routes/collecting'
import { errorText, t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Sheet } from '/ui/Sheet'

import { FormSheet, type FormSheetProps } from './FormSheet'

export const FeatureFormPanel = ({
  layerId,
  geometry,
  observation = unmeasured('manual'),
  onChangeLayer,
  ...request
}: CollectingPanels['featureForm'] &
  Pick<FormSheetProps, 'onChangeLayer'>): ReactElement => {
  const layer = useFeatureLayer(layerId)
  const shape = geometry && { geometry, observation }
  // Read once: from then on the form's own state leads.
  const { data: opened, error } = useQuery({
    queryKey: ['form', useId(), layerId],
    queryFn: layer ? () => openForm(layer, { ...request, shape }) : skipToken
  })

  if (layer && opened) {
    return (
      <FormSheet layer={layer} opened={opened} onChangeLayer={onChangeLayer} />
    )
  }
  return (
    <Sheet title={layer?.name ?? t('collecting.collect.title')}>
      {error ? (
        <Notice tone="error" message={errorText(error)} />
      ) : (
        <Progress />
      )}
    </Sheet>
  )
}
