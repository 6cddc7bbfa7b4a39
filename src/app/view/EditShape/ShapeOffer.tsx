import type { ReactElement } from 'react'

import { discardDraft } from '/app/domain/drafts/services'
import { listShapeDrafts } from '/app/domain/editing/services/shapeDrafts'
import { isFeatureLayer } from '/app/domain/layers/models/Layer'
import { useProjectQuery } from '/app/view/data'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { confirm } from '/ui/Dialog/prompts'
import { Notice } from '/ui/Notice'
import { toastError } from '/ui/Toast'

/** Offers back a shape that was left unfinished, one at a time. */
export const ShapeOffer = (): ReactElement | null => {
  const panels = usePanels()
  const { project, layers } = useOpenProject()
  const featureLayers = layers.filter(isFeatureLayer)
  const { data } = useProjectQuery(
    'drafts',
    project.id,
    ['shapes', featureLayers.map(({ id }) => id)],
    async () => (await Promise.all(featureLayers.map(listShapeDrafts))).flat()
  )
  if (!data?.[0]) return null
  const [{ id, layer, draft }] = data

  const discard = async (): Promise<void> => {
    const question = {
      title: t('editing.discardShape'),
      action: t('common.discard'),
      danger: true
    }
    if (!draft || (await confirm(question))) await discardDraft(layer, id)
  }

  return (
    <Notice
      tone="warning"
      message={t(draft ? 'editing.draft.offer' : 'editing.draft.damaged', {
        layer: layer.name
      })}
    >
      <Button
        variant="text"
        label={t('common.discard')}
        onPress={() => void discard().catch(toastError)}
      />
      {draft && (
        <Button
          label={t('editing.draft.resume')}
          onPress={() =>
            panels.open('editShape', { layerId: layer.id, draftId: id })
          }
        />
      )}
    </Notice>
  )
}
