import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import type { TableRow } from '/app/domain/table/models/TableView'
import { Pinned } from '/libs/gridScroller'

import { IdButton, RowContext, ValueButton } from './Cells'
import type { GridLayout } from './layout'

export interface RowHandlers {
  onShow: (id: number) => void
  onOpenCell: (id: number, fieldId: string) => void
}

interface FrameProps extends RowHandlers {
  layout: GridLayout
  isMarked: boolean
}

const Frame = memo(
  ({
    layout: { drawn, skippedWidth, idWidth, rowHeight, styles },
    isMarked,
    onShow,
    onOpenCell
  }: FrameProps): ReactElement => (
    <View
      role="row"
      aria-selected={isMarked}
      style={[styles.row, isMarked && styles.marked, { height: rowHeight }]}
    >
      <Pinned
        role="rowheader"
        style={[styles.pinned, isMarked && styles.marked, { width: idWidth }]}
      >
        <IdButton styles={styles} onPress={onShow} />
      </Pinned>
      <View style={{ width: skippedWidth }} />
      {drawn.map(({ field, width }) => (
        <View key={field.id} role="cell" style={[styles.slot, { width }]}>
          <ValueButton field={field} styles={styles} onPress={onOpenCell} />
        </View>
      ))}
    </View>
  )
)

/** The row goes past its frame to the cells, so that another page draws only those again. */
export const BodyRow = ({
  row,
  ...frame
}: FrameProps & { row: TableRow }): ReactElement => (
  <RowContext value={row}>
    <Frame {...frame} />
  </RowContext>
)
