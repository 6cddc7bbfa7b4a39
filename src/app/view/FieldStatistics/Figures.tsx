import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Statistics } from '/app/domain/table/models/Statistics'
import { useStyles } from '/app/theme'
import { countText, valueText } from '/app/view/Table/valueText'
import type { FieldType, FieldValue } from '/geo/fields'
import { t } from '/locales/translate'
import { Text } from '/ui/Text'

import { makeStyles } from './styles'

const SHOWN_DIGITS = 6
const DOUBLE_DIGITS = 16

/** Keeps six digits of the spread, so that large values close together still tell apart. */
const rounded = (value: FieldValue, deviation: number | null): FieldValue => {
  if (typeof value !== 'number' || value === 0 || !deviation) return value
  const extra = Math.ceil(Math.log10(Math.abs(value) / deviation))
  const wholeDigits = Math.ceil(Math.log10(Math.abs(value)))
  const digits = Math.max(SHOWN_DIGITS + Math.max(0, extra), wholeDigits)
  return Number(value.toPrecision(Math.min(DOUBLE_DIGITS, digits)))
}

const figuresOf = (
  type: FieldType,
  { count, nulls, unique, min, max, spread }: Statistics
): [label: string, text: string][] => {
  const figures: [string, string][] = [
    [t('table.statistics.count'), countText(count)],
    [t('table.statistics.nulls'), countText(nulls)]
  ]
  if (count > 0)
    figures.push(
      [t('table.statistics.min'), valueText(type, min)],
      [t('table.statistics.max'), valueText(type, max)]
    )
  if (spread) {
    const { mean, median, deviation } = spread
    const amount = valueText('number', rounded(deviation, deviation))
    const isTime = type === 'date' || type === 'datetime'
    figures.push(
      [t('table.statistics.mean'), valueText(type, rounded(mean, deviation))],
      [t('table.statistics.median'), valueText(type, median)],
      [
        t('table.statistics.deviation'),
        isTime && deviation !== null
          ? t('table.statistics.days', { amount })
          : amount
      ]
    )
  }
  return [...figures, [t('table.statistics.unique'), countText(unique)]]
}

interface FiguresProps {
  type: FieldType
  statistics: Statistics
}

export const Figures = ({ type, statistics }: FiguresProps): ReactElement => {
  const styles = useStyles(makeStyles)
  return (
    <View role="list" style={styles.figures}>
      {figuresOf(type, statistics).map(([label, text]) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={`${label}: ${text}`}
          style={styles.figure}
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="strong" numberOfLines={3} selectable>
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}
