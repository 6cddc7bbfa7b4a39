import { useMemo, useState } from 'react'
import { useWindowDimensions } from 'react-native'

import type { TableRow } from '/app/domain/table/models/TableView'
import { TOUCH_TARGET, useStyles } from '/app/theme'
import type { FieldDefinition } from '/geo/fields'
import { useFontScale } from '/libs/textSize'

import { columnsWithin, ID_WIDTH, widenToFit, type Widths } from './columns'
import type { GridLayout } from './layout'
import { makeStyles } from './styles'

/** Scrolling renders again only this often, in points. */
const SCROLL_STEP = 100

export const useGridLayout = (
  fields: FieldDefinition[],
  rows: TableRow[]
): {
  layout: GridLayout
  contentWidth: number
  onScrollX: (x: number) => void
} => {
  const styles = useStyles(makeStyles)
  const { width: windowWidth } = useWindowDimensions()
  const fontScale = useFontScale()
  const [left, setLeft] = useState(0)
  const [known, setKnown] = useState<Widths>({})
  const widths = useMemo(
    () => widenToFit(known, fields, rows, fontScale),
    [known, fields, rows, fontScale]
  )
  if (widths !== known) setKnown(widths)

  const pinnedWidth = widths[ID_WIDTH] ?? 0
  const columns = useMemo(
    () => fields.map(field => ({ field, width: widths[field.id] ?? 0 })),
    [fields, widths]
  )
  const layout = useMemo(
    () => ({
      ...columnsWithin(columns, left, left + windowWidth - pinnedWidth),
      idWidth: pinnedWidth,
      rowHeight: Math.ceil(TOUCH_TARGET * Math.max(1, fontScale)) + 1,
      styles
    }),
    [columns, left, windowWidth, pinnedWidth, fontScale, styles]
  )

  return {
    layout,
    contentWidth: columns.reduce((sum, { width }) => sum + width, pinnedWidth),
    onScrollX: x => setLeft(Math.round(x / SCROLL_STEP) * SCROLL_STEP)
  }
}
