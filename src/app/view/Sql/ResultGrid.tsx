import { memo, type ReactElement, useLayoutEffect, useRef } from 'react'
import { Text as PlainText, View } from 'react-native'

import type { TableRow } from '/app/domain/table/models/TableView'
import type { GridLayout } from '/app/view/Table/Grid/layout'
import { useGridLayout } from '/app/view/Table/Grid/useGridLayout'
import { absenceText, cellText } from '/app/view/Table/valueText'
import { type FieldDefinition, isNumeric } from '/geo/fields'
import { GridScroller, Pinned } from '/libs/gridScroller'
import type { GridScrollerHandle } from '/libs/gridScroller/types'
import { t } from '/locales/translate'
import { inform } from '/ui/Dialog/prompts'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

const Head = ({
  drawn,
  skippedWidth,
  idWidth,
  rowHeight,
  styles
}: GridLayout): ReactElement => (
  <View role="row" style={[styles.row, styles.head, { height: rowHeight + 1 }]}>
    <Pinned role="columnheader" style={[styles.pinned, { width: idWidth }]}>
      <View style={styles.cell}>
        <Text variant="label" color="textSecondary">
          {t('sql.rowNumber')}
        </Text>
      </View>
    </Pinned>
    <View style={{ width: skippedWidth }} />
    {drawn.map(({ field, width }) => (
      <View key={field.id} role="columnheader" style={[styles.slot, { width }]}>
        <View style={[styles.cell, isNumeric(field) && styles.numeric]}>
          <Text variant="label" numberOfLines={2} style={styles.text}>
            {field.name}
          </Text>
        </View>
      </View>
    ))}
  </View>
)

const ResultRow = memo(
  ({ row, layout }: { row: TableRow; layout: GridLayout }): ReactElement => {
    const { drawn, skippedWidth, idWidth, rowHeight, styles } = layout
    return (
      <View role="row" style={[styles.row, { height: rowHeight }]}>
        <Pinned role="rowheader" style={[styles.pinned, { width: idWidth }]}>
          <View style={styles.cell}>
            <PlainText style={styles.value}>{row.id}</PlainText>
          </View>
        </Pinned>
        <View style={{ width: skippedWidth }} />
        {drawn.map(({ field, width }) => {
          const value = row.cells[field.id] ?? null
          const text = cellText(field.type, value)
          const isAbsent = absenceText(value) !== null
          return (
            <View key={field.id} role="cell" style={[styles.slot, { width }]}>
              <Touchable
                aria-label={`${field.name}: ${text}`}
                onPress={() => inform(field.name, text)}
                style={[styles.cell, isNumeric(field) && styles.numeric]}
              >
                <PlainText
                  numberOfLines={1}
                  style={[styles.value, isAbsent && styles.absent]}
                >
                  {text}
                </PlainText>
              </Touchable>
            </View>
          )
        })}
      </View>
    )
  }
)

interface ResultGridProps {
  fields: FieldDefinition[]
  rows: TableRow[]
}

export const ResultGrid = memo(
  ({ fields, rows }: ResultGridProps): ReactElement => {
    const { layout, ...scrolling } = useGridLayout(fields, rows)
    const scroller = useRef<GridScrollerHandle>(null)
    useLayoutEffect(() => void scroller.current?.scrollToY(0), [rows])

    return (
      <GridScroller
        ref={scroller}
        label={t('sql.result')}
        header={<Head {...layout} />}
        {...scrolling}
      >
        <View role="rowgroup">
          {rows.map((row, index) => (
            <ResultRow key={index} row={row} layout={layout} />
          ))}
        </View>
      </GridScroller>
    )
  }
)
