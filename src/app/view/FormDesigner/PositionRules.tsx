import { type ReactElement, useState } from 'react'

import type { Form } from '/app/domain/collecting/models/Form'
import { changeForm } from '/app/domain/collecting/services/designForm'
import { takesPoints } from '/app/domain/collecting/services/openForm'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { LengthField } from '/app/view/Position/LengthField'
import { t } from '/locales/translate'
import { Section } from '/ui/Section'
import { Switch } from '/ui/Switch'
import { toastError } from '/ui/Toast'

export const PositionRules = ({
  layer
}: {
  layer: FeatureLayer
}): ReactElement => {
  const { form } = layer.table
  const [limitM, setLimitM] = useState(form?.accuracyLimitM ?? null)
  const change = (rules: Partial<Form>): void =>
    void changeForm(layer, () => rules).catch(toastError)

  return (
    <Section title={t('collecting.position.title')}>
      <LengthField
        label={t('collecting.designer.accuracyLimit')}
        hint={t('collecting.designer.accuracyHint')}
        metres={limitM}
        onChange={metres => {
          setLimitM(metres || null)
          change({ accuracyLimitM: metres || null })
        }}
      />
      {takesPoints(layer) && (
        <Switch
          label={t('collecting.designer.positionOptional')}
          value={form?.positionOptional ?? false}
          onChange={positionOptional => change({ positionOptional })}
        />
      )}
    </Section>
  )
}
