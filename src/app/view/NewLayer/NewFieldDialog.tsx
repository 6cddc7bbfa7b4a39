import { type ReactElement, useState } from 'react'

import { type Widget, WIDGETS } from '/app/domain/collecting/models/Form'
import type { FieldPlan } from '/app/domain/collecting/models/Template'
import { choicesProblem } from '/app/domain/collecting/services/checkQuestion'
import { parseChoiceList } from '/app/domain/collecting/services/choices'
import {
  hasChoices,
  TYPE_BY_WIDGET
} from '/app/domain/collecting/services/widgets'
import { checkFieldName } from '/app/domain/features/services'
import { ChoicesField } from '/app/view/FormDesigner/ChoicesField'
import { WidgetChips } from '/app/view/FormDesigner/WidgetChips'
import { errorText, messageText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'
import { Switch } from '/ui/Switch'
import { TextField } from '/ui/TextField'

const NEW_WIDGETS = WIDGETS.filter(widget => widget !== 'readOnly')

interface NewFieldDialogProps {
  others: { name: string }[]
  onAdd: (plan: FieldPlan) => void
  onClose: () => void
}

export const NewFieldDialog = ({
  others,
  onAdd,
  onClose
}: NewFieldDialogProps): ReactElement => {
  const [name, setName] = useState('')
  const [widget, setWidget] = useState<Widget>('text')
  const [choiceText, setChoiceText] = useState('')
  const [required, setRequired] = useState(false)
  const [errors, setErrors] = useState<{ name?: string; choices?: string }>({})

  const add = (): void => {
    const choices = hasChoices(widget) ? parseChoiceList(choiceText) : []
    const problem = choicesProblem(TYPE_BY_WIDGET[widget], { widget, choices })
    try {
      const plan = {
        name: checkFieldName(name, others),
        widget,
        choices,
        required
      }
      if (problem) return setErrors({ choices: messageText(problem) })
      onAdd(plan)
      onClose()
    } catch (error) {
      setErrors({ name: errorText(error) })
    }
  }

  return (
    <Dialog
      title={t('collecting.designer.addField')}
      onClose={onClose}
      actions={<Button grow label={t('common.add')} onPress={add} />}
    >
      <TextField
        autoFocus
        label={t('collecting.designer.fieldName')}
        value={name}
        error={errors.name}
        onChangeText={setName}
      />
      <WidgetChips widgets={NEW_WIDGETS} value={widget} onChange={setWidget} />
      {hasChoices(widget) && (
        <ChoicesField
          text={choiceText}
          error={errors.choices}
          onChange={setChoiceText}
        />
      )}
      <Switch
        label={t('collecting.designer.required')}
        value={required}
        onChange={setRequired}
      />
    </Dialog>
  )
}
