import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import type { FormField } from '/app/domain/collecting/models/Answer'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { operatorsFor, takesValue } from '/app/domain/table/services/conditions'
import { FieldInput } from '/app/view/FieldInput'
import { FieldSelect } from '/app/view/Table/FieldSelect'
import { errorText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Segmented } from '/ui/Segmented'
import { Select } from '/ui/Select'
import { FieldRow, Stack } from '/ui/Stack'

import { Suggestions } from './Suggestions'
import type { FilterEditor } from './useFilterEditor'

const JOINERS = ['AND', 'OR'] as const

interface ConditionBuilderProps {
  layer: FeatureLayer
  formField: FormField
  editor: FilterEditor
}

export const ConditionBuilder = ({
  layer,
  formField,
  editor
}: ConditionBuilderProps): ReactElement => {
  const { field } = formField
  const { change, entry, operator } = editor

  return (
    <Stack>
      {editor.text.trim() !== '' && (
        <Segmented
          label={t('table.filter.joiner')}
          value={editor.joiner}
          options={JOINERS.map(value => ({
            value,
            label: t(`table.filter.${value}`)
          }))}
          onChange={joiner => change({ joiner })}
        />
      )}
      <FieldRow>
        <FieldSelect
          fields={layer.table.fields}
          field={field}
          onChange={fieldId => change({ fieldId, operator: null, entry: null })}
        />

        <Select
          label={t('table.filter.operator')}
          value={operator}
          options={operatorsFor(field.type).map(value => ({
            value,
            label: t(`table.operators.${value}`)
          }))}
          onChange={next => change({ operator: next })}
        />
      </FieldRow>
      {takesValue(operator) && (
        <Stack key={field.id} gap="s">
          <FieldInput
            formField={formField}
            entry={entry}
            error={editor.entryError ? errorText(editor.entryError) : null}
            onChange={next => change({ entry: next })}
            onSubmit={editor.apply}
          />
          {field.type !== 'boolean' && field.type !== 'datetime' && (
            <Suggestions
              {...{ layer, field, entry }}
              onChoose={next => change({ entry: next })}
            />
          )}
        </Stack>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('table.filter.add')}
        disabled={!editor.hasCondition}
        onPress={editor.addCondition}
      />
    </Stack>
  )
}
