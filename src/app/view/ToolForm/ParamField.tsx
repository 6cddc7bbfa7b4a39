import type { ReactElement } from 'react'

import type { Param, ParamValues } from '/app/domain/tools/models/Param'
import { choicesFor } from '/app/domain/tools/services/paramChoices'
import { useOpenProject } from '/app/view/Map/stage'
import type { Message } from '/errors/UserError'
import type { LonLat } from '/geo/types'
import { messageText, t } from '/locales/translate'
import { NumberField } from '/ui/NumberField'
import { Select } from '/ui/Select'

import { PlaceField } from './PlaceField'
import { RangesField, type TypedRange } from './RangesField'
import type { PlacePicking } from './usePlacePicking'

interface ParamFieldProps {
  name: string
  param: Param
  values: ParamValues
  problem: Message | undefined
  picking: PlacePicking
  onChange: (value: unknown) => void
}

export const ParamField = ({
  name,
  param,
  values,
  problem,
  picking,
  onChange
}: ParamFieldProps): ReactElement => {
  const { layers } = useOpenProject()
  const value = values[name]
  const hint = param.hint && t(param.hint)
  const field = {
    label: t(param.label),
    error: problem && messageText(problem),
    onChange
  }

  if (param.kind === 'number') {
    // With limits of its own, the field would keep the last number that was within them.
    return <NumberField {...field} hint={hint} value={value as number | null} />
  }
  if (param.kind === 'ranges')
    return <RangesField {...field} ranges={value as TypedRange[]} />
  if (param.kind === 'place') {
    return (
      <PlaceField
        {...field}
        key={String(picking.tapped[name])}
        value={value as LonLat | null}
        isPicking={picking.target === name}
        onPick={() => picking.aimAt(name)}
      />
    )
  }

  const choices = choicesFor(param, values, layers) ?? []
  const filter = layers.find(({ id }) => id === value)?.table?.filter
  const none = param.optional ? [{ value: null, label: t('common.none') }] : []
  const advice = filter
    ? t('tools.form.filtered', { filter: filter.text })
    : hint
  return (
    <Select<unknown>
      {...field}
      hint={
        choices.length + none.length > 0
          ? advice
          : t(`tools.form.noChoice.${param.kind}`)
      }
      options={[...none, ...choices]}
      value={value}
    />
  )
}
