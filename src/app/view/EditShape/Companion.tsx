import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useEffect, useState } from 'react'

import { onChange } from '/app/domain/changes/services/changeEvents'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { useSavedEditKeys } from '/app/view/History/savedEdits'
import { useOpenProject } from '/app/view/Map/stage'
import { useHasPanel } from '/app/view/Position/useHasPanel'

import { ShapeOffer } from './ShapeOffer'

/** While the map has no panel: offers drafts back, and lets the keyboard undo the latest layer's edits. */
export const EditingCompanion = (): ReactElement | null => {
  const isIdle = !useHasPanel()
  const { project } = useOpenProject()
  const isFocused = useIsFocused()
  const [edited, setEdited] = useState<LayerRef | null>(null)
  useEffect(
    () =>
      onChange(change => {
        if (change.topic === 'features' && change.projectId === project.id)
          setEdited({ id: change.layerId, projectId: project.id })
      }),
    [project.id]
  )
  useSavedEditKeys(isIdle && isFocused ? edited : null)

  return isIdle ? <ShapeOffer /> : null
}
