import { type ReactElement, useState } from 'react'

import type { HistoryEntry } from '/app/domain/changes/models/Edit'
import {
  type ChangeDetail,
  readChangeDetails
} from '/app/domain/editing/services/changeDetails'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { t } from '/locales/translate'
import { ListItem } from '/ui/List'
import { Sheet } from '/ui/Sheet'

import { ChangeSheet } from './ChangeSheet'
import { entrySubtitle, entryTitle } from './entryText'
import { PagedList } from './PagedList'
import { usePages } from './usePages'

interface EntrySheetProps {
  layer: FeatureLayer
  entry: HistoryEntry
  featureId: number | undefined
  onBack: () => void
}

/** The features of one edit. An edit of a single feature leads straight to it. */
export const EntrySheet = ({
  layer,
  entry,
  featureId,
  onBack
}: EntrySheetProps): ReactElement => {
  const pages = usePages(layer, ['changes', entry.revision, featureId], limit =>
    readChangeDetails(layer, entry.revision, { featureId, limit })
  )
  const [chosen, setChosen] = useState<ChangeDetail | null>(null)
  const detail = chosen ?? (pages.items?.length === 1 ? pages.items[0] : null)

  if (detail) {
    return (
      <ChangeSheet
        layer={layer}
        entry={entry}
        detail={detail}
        onBack={chosen ? () => setChosen(null) : onBack}
        onRestored={onBack}
      />
    )
  }
  return (
    <Sheet
      title={entryTitle(entry)}
      subtitle={entrySubtitle(entry)}
      onBack={onBack}
    >
      <PagedList
        pages={pages}
        renderItem={item => (
          <ListItem
            key={item.change.featureId}
            title={item.title}
            subtitle={t(`editing.history.actions.${item.change.action}`)}
            onPress={() => setChosen(item)}
          />
        )}
      />
    </Sheet>
  )
}
