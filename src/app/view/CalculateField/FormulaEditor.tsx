import type { ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { spellName } from '/app/domain/table/services/expression/spelling'
import { ExpressionField } from '/app/view/Table/ExpressionField'
import { FieldSelect } from '/app/view/Table/FieldSelect'
import { valueText } from '/app/view/Table/valueText'
import type { FieldType } from '/geo/fields'
import type { MeasureName } from '/geo/measure/shapeMeasures'
import type { GeometryFamily } from '/geo/types'
import { t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { Row } from '/ui/Stack'

import type { Calculator } from './useCalculator'

const PLACE: MeasureName[] = ['lon', 'lat', 'x', 'y']
const MEASURES: Record<GeometryFamily, MeasureName[]> = {
  point: [...PLACE, 'z'],
  line: ['length', ...PLACE],
  polygon: ['area', 'length', ...PLACE],
  mixed: ['area', 'length', ...PLACE],
  none: []
}

interface FormulaEditorProps {
  layer: FeatureLayer
  type: FieldType
  calculator: Calculator
}

export const FormulaEditor = ({
  layer: { table },
  type,
  calculator: { formula, mistake, preview, change }
}: FormulaEditorProps): ReactElement => {
  const append = (text: string): void =>
    change({ formula: `${formula.trimEnd()} ${text}`.trimStart() })

  return (
    <>
      <ExpressionField
        label={t('table.calculate.modes.formula')}
        hint={t('table.calculate.hint')}
        text={formula}
        error={mistake}
        onChange={text => change({ formula: text })}
      />
      <FieldSelect
        label={t('table.calculate.insertField')}
        fields={table.fields}
        field={undefined}
        onChange={fieldId =>
          append(
            spellName(table.fields.find(({ id }) => id === fieldId)?.name ?? '')
          )
        }
      />
      <Row wrap>
        {MEASURES[table.geometryFamily]
          .filter(name => name !== 'z' || table.hasZ)
          .map(name => (
            <Chip
              key={name}
              label={t(`table.measures.${name}`)}
              onPress={() => append(`$${name}`)}
            />
          ))}
      </Row>
      {preview.length > 0 && (
        <Section title={t('table.calculate.preview')}>
          <List>
            {preview.map(({ id, value }) => (
              <ListItem
                key={id}
                title={valueText(type, value)}
                subtitle={t('table.cellTitle', { id })}
              />
            ))}
          </List>
        </Section>
      )}
    </>
  )
}
