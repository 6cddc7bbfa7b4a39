import { type ReactElement, useState } from 'react'

import type { HistoryEntry } from '/app/domain/changes/models/Edit'
import { LayerGone } from '/app/view/EditShape/LayerGone'
import { useFeatureLayer } from '/app/view/Map/stage'
import type { EditingPanels } from '/app/view/routes/editing'
import { t } from '/locales/translate'

import { EntryList } from './EntryList'
import { EntrySheet } from './EntrySheet'

export const HistoryPanel = ({
  layerId,
  featureId
}: EditingPanels['history']): ReactElement => {
  const layer = useFeatureLayer(layerId)
  const [entry, setEntry] = useState<HistoryEntry | null>(null)

  if (!layer) return <LayerGone title={t('editing.history.title')} />
  return entry ? (
    <EntrySheet
      layer={layer}
      entry={entry}
      featureId={featureId}
      onBack={() => setEntry(null)}
    />
  ) : (
    <EntryList layer={layer} featureId={featureId} onOpen={setEntry} />
  )
}
