import { type ReactElement, useState } from 'react'

import type { Entry } from '/app/domain/collecting/models/Answer'
import { checkEntry } from '/app/domain/collecting/services/checkEntry'
import { formFields, labelOf } from '/app/domain/collecting/services/layerForm'
import type { FeatureTable } from '/app/domain/layers/models/Layer'
import { FieldInput } from '/app/view/FieldInput'
import type { FieldDefinition, FieldValue } from '/geo/fields'
import { messageText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'
import { Select } from '/ui/Select'

export interface FieldSetting {
  field: FieldDefinition
  value: FieldValue
}

interface SetFieldDialogProps {
  table: FeatureTable
  count: number
  onAnswer: (setting: FieldSetting | null) => void
}

export const SetFieldDialog = ({
  table,
  count,
  onAnswer
}: SetFieldDialogProps): ReactElement => {
  const choices = formFields(table).filter(
    ({ question }) => question.widget !== 'readOnly'
  )
  const [fieldId, setFieldId] = useState(choices[0]?.field.id ?? null)
  const [entry, setEntry] = useState<Entry>(null)
  const [error, setError] = useState<string | null>(null)
  const formField = choices.find(({ field }) => field.id === fieldId)

  const enter = (next: Entry): void => {
    setEntry(next)
    setError(null)
  }
  const submit = (): void => {
    if (!formField) return
    const answer = checkEntry(formField, entry)
    if (answer.error) setError(messageText(answer.error))
    else onAnswer({ field: formField.field, value: answer.value })
  }

  return (
    <Dialog
      title={t('editing.select.setField')}
      onClose={() => onAnswer(null)}
      actions={
        <Button
          grow
          label={t(
            entry === null || entry === ''
              ? 'editing.select.clearOn'
              : 'editing.select.setOn',
            { count }
          )}
          disabled={!formField}
          onPress={submit}
        />
      }
    >
      <Select
        label={t('editing.select.field')}
        options={choices.map(choice => ({
          value: choice.field.id,
          label: labelOf(choice)
        }))}
        value={fieldId}
        onChange={id => {
          setFieldId(id)
          enter(null)
        }}
      />
      {formField && (
        <FieldInput
          key={fieldId}
          formField={formField}
          entry={entry}
          error={error}
          onChange={enter}
          onSubmit={submit}
        />
      )}
    </Dialog>
  )
}
