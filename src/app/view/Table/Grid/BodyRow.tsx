import MapPin from 'lucide-react-native/icons/map-pin'
import { memo, type ReactElement } from 'react'
// The plain Text: the design system's follows the theme by itself, which is slow by the hundred.
import { Text, View } from 'react-native'

import type { TableRow } from '/app/domain/table/models/TableView'
import type { FieldValue } from '/geo/fields'
import { Pinned } from '/libs/gridScroller'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'
import { Touchable } from '/ui/Touchable'

import { absenceText, cellText } from '../valueText'
import type { Column } from './columns'
import { type GridLayout, isNumeric } from './layout'
import type { GridStyles } from './styles'

export interface RowHandlers {
  onShow: (id: number) => void
  onOpenCell: (id: number, fieldId: string) => void
}

interface CellProps extends Column, Pick<RowHandlers, 'onOpenCell'> {
  id: number
  value: FieldValue
  styles: GridStyles
}

const Cell = memo(
  ({
    id,
    field,
    width,
    value,
    styles,
    onOpenCell
  }: CellProps): ReactElement => {
    const text = cellText(field.type, value)
    const isAbsent = absenceText(value) !== null
    return (
      <View role="cell" style={[styles.slot, { width }]}>
        <Touchable
          aria-label={`${field.name}: ${text}`}
          onPress={() => onOpenCell(id, field.id)}
          style={[styles.cell, isNumeric(field) && styles.numeric]}
        >
          <Text
            numberOfLines={1}
            style={[styles.value, isAbsent && styles.absent]}
          >
            {text}
          </Text>
        </Touchable>
      </View>
    )
  }
)

// One element for every row and page, so that React never draws it again.
const PIN = <Icon glyph={MapPin} color="primary" size={16} />

interface BodyRowProps extends RowHandlers {
  row: TableRow
  layout: GridLayout
  isMarked: boolean
}

export const BodyRow = memo(
  ({
    row: { id, cells },
    layout: { drawn, skippedWidth, idWidth, rowHeight, styles },
    isMarked,
    onShow,
    onOpenCell
  }: BodyRowProps): ReactElement => (
    <View
      role="row"
      aria-selected={isMarked}
      style={[styles.row, isMarked && styles.marked, { height: rowHeight }]}
    >
      <Pinned
        role="rowheader"
        style={[styles.pinned, isMarked && styles.marked, { width: idWidth }]}
      >
        <Touchable
          aria-label={t('table.showOnMap', { id })}
          onPress={() => onShow(id)}
          style={styles.cell}
        >
          {PIN}
          <Text style={[styles.value, styles.link]}>{id}</Text>
        </Touchable>
      </Pinned>
      <View style={{ width: skippedWidth }} />
      {drawn.map(({ field, width }) => (
        <Cell
          key={field.id}
          value={cells[field.id] ?? null}
          {...{ id, field, width, styles, onOpenCell }}
        />
      ))}
    </View>
  )
)
