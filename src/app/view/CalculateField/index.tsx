import type { ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { FieldInput } from '/app/view/FieldInput'
import { goBack } from '/app/view/navigation'
import { FieldSelect } from '/app/view/Table/FieldSelect'
import { countText } from '/app/view/Table/valueText'
import { withLayer } from '/app/view/Table/withLayer'
import { errorText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'
import { Segmented } from '/ui/Segmented'
import { Stack } from '/ui/Stack'

import { FormulaEditor } from './FormulaEditor'
import { type Calculator, type Draft, useCalculator } from './useCalculator'

const MODES: Draft['mode'][] = ['value', 'formula']

interface CalculateFieldProps {
  layer: FeatureLayer
  fieldId?: string
}

const reachText = ({ rowCount: count, isFiltered }: Calculator): string =>
  count === undefined
    ? t('table.counting')
    : t(isFiltered ? 'table.calculate.filtered' : 'table.calculate.every', {
        count,
        all: countText(count)
      })

const CalculateField = ({
  layer,
  fieldId
}: CalculateFieldProps): ReactElement => {
  const calculator = useCalculator(layer, fieldId)
  const { formField, mode, mistake, task, change } = calculator
  const isBlank = String(calculator.entry ?? '').trim() === ''

  return (
    <Screen
      title={t('table.calculate.title')}
      subtitle={layer.name}
      onBack={goBack}
      footer={
        task.running ? (
          <Stack grow>
            <Progress
              label={t('table.saving')}
              fraction={task.progress}
              onCancel={task.cancel}
            />
          </Stack>
        ) : (
          <Button
            grow
            label={t(
              mode === 'value' && isBlank && formField
                ? 'table.calculate.setNull'
                : 'table.apply'
            )}
            disabled={!formField}
            onPress={calculator.apply}
          />
        )
      }
    >
      {task.error ? (
        <Notice
          tone="error"
          title={t('table.calculate.failed')}
          message={task.error}
        />
      ) : (
        <Notice tone="info" message={reachText(calculator)} />
      )}
      <FieldSelect
        label={t('table.calculate.target')}
        fields={layer.table.fields.filter(({ type }) => type !== 'binary')}
        field={formField?.field}
        onChange={next => change({ fieldId: next, entry: null })}
      />
      {formField && (
        <Segmented
          label={t('table.calculate.mode')}
          value={mode}
          options={MODES.map(value => ({
            value,
            label: t(`table.calculate.modes.${value}`)
          }))}
          onChange={next => change({ mode: next })}
        />
      )}
      {formField && mode === 'value' && (
        <FieldInput
          key={formField.field.id}
          formField={formField}
          entry={calculator.entry}
          error={mistake ? errorText(mistake) : null}
          onChange={entry => change({ entry })}
        />
      )}
      {formField && mode === 'formula' && (
        <FormulaEditor
          layer={layer}
          type={formField.field.type}
          calculator={calculator}
        />
      )}
    </Screen>
  )
}

export const CalculateFieldScreen = withLayer(CalculateField)
