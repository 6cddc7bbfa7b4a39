import { type ReactElement, useState } from 'react'

import type { FieldProps } from '/ui/FieldFrame'

import { type Option, OptionsDialog } from './OptionsDialog'
import { PickerField } from './PickerField'

export type { Option }

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[]
  value: Value | null
  onChange: (value: Value) => void
}

export const Select = <Value,>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value>): ReactElement => {
  const [open, setOpen] = useState(false)
  const chosen = options.find(option => option.value === value)

  return (
    <>
      <PickerField
        {...field}
        text={chosen?.label ?? null}
        leading={chosen?.leading}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionsDialog
          title={field.label}
          options={options}
          isChosen={candidate => candidate === value}
          onClose={() => setOpen(false)}
          onChoose={next => {
            setOpen(false)
            onChange(next)
          }}
        />
      )}
    </>
  )
}
