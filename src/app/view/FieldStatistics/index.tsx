import type { ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Statistics } from '/app/domain/table/models/Statistics'
import { goBack } from '/app/view/navigation'
import { FieldSelect } from '/app/view/Table/FieldSelect'
import { withLayer } from '/app/view/Table/withLayer'
import { errorText, t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'
import { Section } from '/ui/Section'
import { Segmented } from '/ui/Segmented'
import { Text } from '/ui/Text'

import { BarChart } from './BarChart'
import { Figures } from './Figures'
import { type Scope, useFieldStatistics } from './useFieldStatistics'

const SCOPES: Scope[] = ['filter', 'layer']

interface FieldStatisticsProps {
  layer: FeatureLayer
  fieldId?: string
}

const chartTitle = ({ spread, bars, unique, nulls }: Statistics): string => {
  if (spread) return t('table.statistics.histogram')
  const count = bars.length - (nulls > 0 ? 1 : 0)
  return count < unique
    ? t('table.statistics.commonest', { count })
    : t('table.statistics.values')
}

const FieldStatistics = ({
  layer,
  fieldId
}: FieldStatisticsProps): ReactElement => {
  const { field, scope, statistics, error, ...actions } = useFieldStatistics(
    layer,
    fieldId
  )

  return (
    <Screen
      title={t('table.statistics.title')}
      subtitle={layer.name}
      onBack={goBack}
    >
      <FieldSelect
        fields={layer.table.fields}
        field={field}
        onChange={actions.setFieldId}
      />
      {scope && (
        <Segmented
          label={t('table.statistics.scope')}
          value={scope}
          options={SCOPES.map(value => ({
            value,
            label: t(`table.statistics.scopes.${value}`)
          }))}
          onChange={actions.setScope}
        />
      )}
      {error && <Notice tone="error" message={errorText(error)} />}
      {field && !statistics && !error && (
        <Progress label={t('table.counting')} onCancel={goBack} />
      )}
      {field && statistics && (
        <Figures type={field.type} statistics={statistics} />
      )}
      {field && statistics && statistics.bars.length > 0 && (
        <Section title={chartTitle(statistics)}>
          <Text variant="small" color="textSecondary">
            {t('table.statistics.tapHint')}
          </Text>
          <BarChart
            type={field.type}
            bars={statistics.bars}
            onPress={actions.filterTo}
          />
        </Section>
      )}
    </Screen>
  )
}

export const FieldStatisticsScreen = withLayer(FieldStatistics)
