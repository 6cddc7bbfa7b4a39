import type { ReactElement } from 'react'

import {
  type Condition,
  type FormItem,
  OPERATORS
} from '/app/domain/collecting/models/Form'
import {
  type FormSource,
  labelOf
} from '/app/domain/collecting/services/layerForm'
import { parseValue } from '/app/domain/collecting/services/parseValue'
import { conditionFields } from '/app/domain/collecting/services/visibility'
import { ChipGroup } from '/app/view/FieldInput/ChipGroup'
import { messageText, t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import { Select } from '/ui/Select'

import { SampleInput } from './SampleInput'

const ORDERED_TYPES = ['number', 'integer', 'date', 'datetime']

interface ConditionFieldsProps {
  source: FormSource
  item: FormItem
  onChange: (showIf: Condition | null) => void
}

export const ConditionFields = ({
  source,
  item,
  onChange
}: ConditionFieldsProps): ReactElement => {
  const { showIf } = item
  const candidates = conditionFields(source, item)
  const other = candidates.find(({ field }) => field.id === showIf?.fieldId)
  const isOrdered = ORDERED_TYPES.includes(other?.field.type ?? '')
  const error =
    other && parseValue(other.field.type, showIf?.value ?? null).error

  return (
    <>
      <Select
        label={t('collecting.designer.showIf')}
        hint={showIf ? undefined : t('collecting.designer.showIfHint')}
        options={[
          { value: '', label: t('collecting.designer.always') },
          ...candidates.map(one => ({
            value: one.field.id,
            label: labelOf(one)
          }))
        ]}
        value={showIf?.fieldId ?? ''}
        onChange={fieldId =>
          onChange(fieldId ? { fieldId, operator: 'is', value: null } : null)
        }
      />
      {showIf && other && (
        <>
          <ChipGroup role="radiogroup" label={labelOf(other)}>
            {OPERATORS.filter(
              operator =>
                isOrdered || (operator !== 'above' && operator !== 'below')
            ).map(operator => (
              <Chip
                key={operator}
                role="radio"
                label={t(`collecting.operators.${operator}`)}
                selected={operator === showIf.operator}
                onPress={() => onChange({ ...showIf, operator })}
              />
            ))}
          </ChipGroup>
          {showIf.operator !== 'filled' && showIf.operator !== 'blank' && (
            <SampleInput
              label={t('collecting.designer.conditionValue')}
              formField={other}
              entry={showIf.value}
              error={error && messageText(error)}
              onChange={value => onChange({ ...showIf, value })}
            />
          )}
        </>
      )}
    </>
  )
}
