import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'

import type { EditSession } from '/app/domain/editing/models/Sketch'
import {
  type EditRequest,
  openSession
} from '/app/domain/editing/services/openSession'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useTask } from '/app/view/data'
import { useFeatureLayer } from '/app/view/Map/stage'
import type { EditingPanels } from '/app/view/routes/editing'
import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Sheet } from '/ui/Sheet'

import { Editor } from './Editor'
import { LayerChoice } from './LayerChoice'
import { LayerGone } from './LayerGone'

const OpenedEditor = ({
  layer,
  request
}: {
  layer: FeatureLayer
  request: EditRequest
}): ReactElement => {
  const [session, setSession] = useState<EditSession>()
  const { run, error } = useTask()
  const open = useEffectEvent(() => run(() => openSession(layer, request)))
  useEffect(() => void open().then(setSession), [])

  if (session) return <Editor layer={layer} opened={session} />
  return (
    <Sheet title={layer.name}>
      {error ? <Notice tone="error" message={error} /> : <Progress />}
    </Sheet>
  )
}

export const EditShapePanel = ({
  layerId,
  ...request
}: EditingPanels['editShape']): ReactElement => {
  const layer = useFeatureLayer(layerId)
  if (layer) return <OpenedEditor layer={layer} request={request} />
  return layerId ? <LayerGone title={t('editing.draw')} /> : <LayerChoice />
}
