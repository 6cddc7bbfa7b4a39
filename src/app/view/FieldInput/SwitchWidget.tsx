import type { ReactElement } from 'react'

import { formatValue } from '/app/domain/collecting/services/formatValue'
import { t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import { Switch } from '/ui/Switch'

import { ChipGroup } from './ChipGroup'
import { Clearable } from './Clearable'
import type { WidgetProps } from './types'

export const SwitchWidget = (props: WidgetProps): ReactElement => {
  const { frame, entry, onChange } = props

  // A switch cannot go from unanswered to No in one tap, which a required answer needs.
  return frame.required ? (
    <ChipGroup {...frame} role="radiogroup">
      {[true, false].map(value => (
        <Chip
          key={String(value)}
          role="radio"
          label={formatValue('boolean', value)}
          selected={entry === value}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipGroup>
  ) : (
    <Clearable {...props}>
      <Switch
        label={frame.label}
        hint={
          frame.hint ??
          (formatValue('boolean', entry) || t('collecting.widgets.unanswered'))
        }
        value={entry === true}
        onChange={onChange}
      />
    </Clearable>
  )
}
