import type { ReactElement } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import type { Input, Param } from '/app/domain/plugins/models/Plugin'
import { isBlank } from '/app/domain/plugins/services/commandInput'
import { t } from '/locales/translate'
import { NumberField } from '/ui/NumberField'
import { Select } from '/ui/Select'
import { Switch } from '/ui/Switch'
import { TextField } from '/ui/TextField'

interface ParamFieldProps {
  param: Param
  layers: Layer[]
  value: Input[string]
  isTried: boolean
  onChange: (value: Input[string]) => void
}

export const ParamField = ({
  param: { type, label, hint },
  layers,
  value,
  isTried,
  onChange
}: ParamFieldProps): ReactElement => {
  const error = isTried && isBlank(value) ? t('common.required') : null
  const field = { label, hint, error }

  switch (type) {
    case 'boolean':
      return <Switch {...{ label, hint, onChange }} value={value === true} />
    case 'number':
      return (
        <NumberField
          {...field}
          value={typeof value === 'number' ? value : null}
          onChange={onChange}
        />
      )
    case 'layer':
      return (
        <Select
          {...field}
          hint={layers.length === 0 ? t('plugins.noLayers') : hint}
          options={layers.map(({ id, name }) => ({ value: id, label: name }))}
          value={value}
          onChange={onChange}
        />
      )
    case 'text':
      return (
        <TextField
          {...field}
          multiline
          value={String(value ?? '')}
          onChangeText={onChange}
        />
      )
  }
}
