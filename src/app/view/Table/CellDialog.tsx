import type { ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { lockedKey } from '/app/domain/layers/services/lockedKey'
import { FieldInput } from '/app/view/FieldInput'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'
import { Notice } from '/ui/Notice'

import { type OpenCell, useCellEditor } from './useCellEditor'

interface CellDialogProps {
  layer: FeatureLayer
  cell: OpenCell
  onClose: () => void
}

export const CellDialog = ({
  layer,
  cell,
  onClose
}: CellDialogProps): ReactElement => {
  const editor = useCellEditor(layer, cell, onClose)
  const { field, question } = cell.formField
  const widget = layer.editable ? question.widget : 'readOnly'

  return (
    <Dialog
      title={t('table.cellTitle', { id: cell.id })}
      onClose={editor.close}
      actions={
        widget !== 'readOnly' && (
          <>
            <Button
              grow
              variant="secondary"
              label={t(editor.isAsking ? 'common.discard' : 'common.cancel')}
              onPress={onClose}
            />
            <Button
              grow
              label={t('common.save')}
              busy={editor.isSaving}
              onPress={editor.save}
            />
          </>
        )
      }
    >
      <FieldInput
        autoFocus
        formField={{ field, question: { ...question, widget } }}
        entry={editor.entry}
        error={editor.error}
        onChange={editor.change}
        onSubmit={editor.save}
      />
      {editor.isAsking && (
        <Notice tone="warning" message={t('table.unsaved')} />
      )}
      {!layer.editable && <Notice tone="info" message={t(lockedKey(layer))} />}
    </Dialog>
  )
}
