import type { ReactElement } from 'react'

import type { FieldDefinition } from '/geo/fields'
import { t } from '/locales/translate'
import { Select } from '/ui/Select'

interface FieldSelectProps {
  fields: FieldDefinition[]
  field: FieldDefinition | undefined
  label?: string
  onChange: (fieldId: string) => void
}

export const FieldSelect = ({
  fields,
  field,
  label = t('table.field'),
  onChange
}: FieldSelectProps): ReactElement => (
  <Select
    label={label}
    value={field?.id ?? null}
    options={fields.map(({ id, name, type }) => ({
      value: id,
      label: name,
      detail: t(`table.types.${type}`)
    }))}
    onChange={onChange}
  />
)
