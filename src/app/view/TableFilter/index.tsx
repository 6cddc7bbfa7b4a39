import type { ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { goBack } from '/app/view/navigation'
import { ExpressionField } from '/app/view/Table/ExpressionField'
import { withLayer } from '/app/view/Table/withLayer'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Screen } from '/ui/Screen'
import { Section } from '/ui/Section'
import { Switch } from '/ui/Switch'

import { ConditionBuilder } from './ConditionBuilder'
import { useFilterEditor } from './useFilterEditor'

interface TableFilterProps {
  layer: FeatureLayer
  fieldId?: string
}

const TableFilter = ({ layer, fieldId }: TableFilterProps): ReactElement => {
  const editor = useFilterEditor(layer, fieldId)

  return (
    <Screen
      title={t('table.filter.title')}
      subtitle={layer.name}
      onBack={goBack}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t('common.clear')}
            onPress={editor.clear}
          />
          <Button grow label={t('table.apply')} onPress={editor.apply} />
        </>
      }
    >
      <ExpressionField
        label={t('table.filter.expression')}
        hint={t('table.filter.hint')}
        text={editor.text}
        error={editor.textError}
        onChange={text => editor.change({ text })}
      />
      {editor.formField && (
        <Section title={t('table.filter.builder')}>
          <ConditionBuilder
            layer={layer}
            formField={editor.formField}
            editor={editor}
          />
        </Section>
      )}
      {layer.table.geometryFamily !== 'none' && (
        <Switch
          label={t('table.filter.onMap')}
          hint={t('table.filter.onMapHint')}
          value={editor.onMap}
          onChange={onMap => editor.change({ onMap })}
        />
      )}
    </Screen>
  )
}

export const TableFilterScreen = withLayer(TableFilter)
