import {
  type ReactElement,
  useDeferredValue,
  useEffectEvent,
  useLayoutEffect,
  useRef
} from 'react'
import { useWindowDimensions, View } from 'react-native'

import type { Sort, TableRow } from '/app/domain/table/models/TableView'
import type { FieldDefinition } from '/geo/fields'
import { GridScroller } from '/libs/gridScroller'
import type { GridScrollerHandle } from '/libs/gridScroller/types'
import { t } from '/locales/translate'

import { BodyRow, type RowHandlers } from './BodyRow'
import { HeadRow } from './HeadRow'
import { useGridLayout } from './useGridLayout'

const ROWS_ABOVE_MARK = 2
/** The title, the tools, the heading and the pager take at least this much of the window. */
const ROWS_OF_CHROME = 4

interface GridProps extends RowHandlers {
  fields: FieldDefinition[]
  rows: TableRow[]
  sort: Sort | null
  markedId: number | null
  /** When it changes, the grid scrolls to the marked row, or else to the top. */
  placeKey: string | null
  isDimmed: boolean
  onOpenField: (field: FieldDefinition) => void
}

export const Grid = ({
  fields,
  rows,
  sort,
  markedId,
  placeKey,
  isDimmed,
  onOpenField,
  ...handlers
}: GridProps): ReactElement => {
  const { layout, ...scrolling } = useGridLayout(fields, rows)
  const scroller = useRef<GridScrollerHandle>(null)
  const reached = useRef<string | null>(null)

  const scrollToPlace = useEffectEvent(() => {
    if (placeKey === null || placeKey === reached.current) return
    reached.current = placeKey
    const index = rows.findIndex(({ id }) => id === markedId) - ROWS_ABOVE_MARK
    scroller.current?.scrollToY(Math.max(0, index) * layout.rowHeight)
  })
  useLayoutEffect(() => scrollToPlace(), [placeKey])

  // Another page shows its first screenful at once. The rows below follow before a swipe can.
  const screenful =
    Math.ceil(useWindowDimensions().height / layout.rowHeight) - ROWS_OF_CHROME
  const later = useDeferredValue(rows)
  const drawn = rows.some(({ id }) => id === markedId)
    ? rows
    : [...rows.slice(0, screenful), ...later.slice(screenful, rows.length)]

  return (
    <GridScroller
      ref={scroller}
      label={t('table.title')}
      header={<HeadRow layout={layout} sort={sort} onPress={onOpenField} />}
      {...scrolling}
    >
      <View role="rowgroup" style={isDimmed && layout.styles.stale}>
        {drawn.map((row, index) => (
          <BodyRow
            // By place, so that another page changes the text and keeps the views.
            key={index}
            row={row}
            layout={layout}
            isMarked={row.id === markedId}
            {...handlers}
          />
        ))}
      </View>
    </GridScroller>
  )
}
