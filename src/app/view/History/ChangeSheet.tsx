import Scan from 'lucide-react-native/icons/scan'
import type { ReactElement } from 'react'

import type { HistoryEntry } from '/app/domain/changes/models/Edit'
import type { ChangeDetail } from '/app/domain/editing/services/changeDetails'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Sheet } from '/ui/Sheet'

import { entrySubtitle } from './entryText'
import { useChange } from './useChange'

interface ChangeSheetProps {
  layer: FeatureLayer
  entry: HistoryEntry
  detail: ChangeDetail
  onBack: () => void
  onRestored: () => void
}

export const ChangeSheet = ({
  layer,
  entry,
  detail,
  onBack,
  onRestored
}: ChangeSheetProps): ReactElement => {
  const { rows, sides, error, isRestoring, restore, zoom } = useChange(
    layer,
    entry.revision,
    detail,
    onRestored
  )
  const hasBoth = sides.length > 1

  return (
    <Sheet
      title={detail.title}
      subtitle={`${t(`editing.history.actions.${detail.change.action}`)} · ${entrySubtitle({ ...entry, featureCount: 1 })}`}
      onBack={onBack}
      actions={
        zoom && (
          <IconButton
            icon={Scan}
            label={t('editing.history.zoom')}
            onPress={zoom}
          />
        )
      }
      footer={
        layer.editable &&
        sides.map((side, index) => (
          <Button
            key={side}
            grow
            variant={index === 0 ? 'primary' : 'secondary'}
            label={t(
              hasBoth
                ? `editing.history.restoreSide.${side}`
                : 'editing.history.restore'
            )}
            disabled={isRestoring}
            onPress={() => restore(side)}
          />
        ))
      }
    >
      {error && <Notice tone="error" message={error} />}
      {rows.length === 0 ? (
        <Notice message={t('editing.history.noValues')} />
      ) : (
        <List>
          {rows.map((row, index) => (
            <ListItem
              key={index}
              title={row.name}
              subtitle={sides
                .map(side =>
                  hasBoth
                    ? t(`editing.history.side.${side}`, {
                        value: row[side] || t('editing.history.blank')
                      })
                    : row[side]
                )
                .join('\n')}
            />
          ))}
        </List>
      )}
    </Sheet>
  )
}
