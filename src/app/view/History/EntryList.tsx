import History from 'lucide-react-native/icons/history'
import Merge from 'lucide-react-native/icons/merge'
import Pencil from 'lucide-react-native/icons/pencil'
import Redo from 'lucide-react-native/icons/redo-2'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'

import type { HistoryEntry } from '/app/domain/changes/models/Edit'
import { listHistory } from '/app/domain/changes/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { t } from '/locales/translate'
import { EmptyState } from '/ui/EmptyState'
import { ListItem } from '/ui/List'
import { Sheet } from '/ui/Sheet'

import { entrySubtitle, entryTitle } from './entryText'
import { PagedList } from './PagedList'
import { UndoButtons } from './UndoButtons'
import { usePages } from './usePages'
import { useSavedUndo } from './useSavedUndo'

const ICONS = { edit: Pencil, undo: Undo, redo: Redo, resolve: Merge }

interface EntryListProps {
  layer: FeatureLayer
  featureId: number | undefined
  onOpen: (entry: HistoryEntry) => void
}

const LayerUndo = ({ layer }: { layer: FeatureLayer }): ReactElement => (
  <UndoButtons {...useSavedUndo(layer)} />
)

export const EntryList = ({
  layer,
  featureId,
  onOpen
}: EntryListProps): ReactElement => {
  const pages = usePages(layer, ['history', featureId], limit =>
    listHistory(layer, { featureId, limit })
  )
  const isOfLayer = featureId === undefined

  return (
    <Sheet
      title={t('editing.history.title')}
      subtitle={
        isOfLayer
          ? layer.name
          : `${layer.name} · ${t('editing.history.feature', { id: featureId })}`
      }
      // Undo acts on the layer's last edit, which may be another feature's.
      actions={isOfLayer && <LayerUndo layer={layer} />}
    >
      {pages.items?.length === 0 ? (
        <EmptyState
          icon={History}
          title={t('editing.history.empty')}
          message={t('editing.history.emptyHint')}
        />
      ) : (
        <PagedList
          pages={pages}
          renderItem={entry => (
            <ListItem
              key={entry.revision}
              icon={ICONS[entry.kind]}
              title={entryTitle(entry)}
              subtitle={entrySubtitle(entry)}
              onPress={entry.featureCount > 0 ? () => onOpen(entry) : undefined}
            />
          )}
        />
      )}
    </Sheet>
  )
}
