import { type ReactElement, useState } from 'react'

import { addField } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useTask } from '/app/view/data'
import { FIELD_TYPES, type FieldType } from '/geo/fields'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Chip } from '/ui/Chip'
import { Dialog } from '/ui/Dialog'
import { Row } from '/ui/Stack'
import { TextField } from '/ui/TextField'
import { toast } from '/ui/Toast'

const TYPED_BY_HAND = FIELD_TYPES.filter(
  type => type !== 'json' && type !== 'binary'
)

interface AddFieldDialogProps {
  layer: FeatureLayer
  onClose: () => void
}

export const AddFieldDialog = ({
  layer,
  onClose
}: AddFieldDialogProps): ReactElement => {
  const [name, setName] = useState('')
  const [type, setType] = useState<FieldType>('string')
  const task = useTask()

  const add = (): void =>
    void task.run(async () => {
      await addField(layer, { name, type })
      onClose()
      toast(t('table.fieldAdded', { name: name.trim() }))
    })

  return (
    <Dialog
      title={t('table.menu.addField')}
      onClose={onClose}
      actions={
        <Button
          grow
          label={t('common.add')}
          busy={task.running}
          onPress={add}
        />
      }
    >
      <TextField
        autoFocus
        label={t('table.fieldName')}
        value={name}
        error={task.error}
        onChangeText={setName}
        onSubmitEditing={add}
      />
      <Row wrap role="radiogroup" aria-label={t('table.fieldType')}>
        {TYPED_BY_HAND.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`table.types.${option}`)}
            selected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </Row>
    </Dialog>
  )
}
