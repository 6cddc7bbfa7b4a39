import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Sort } from '/app/domain/table/models/TableView'
import { type FieldDefinition, isNumeric } from '/geo/fields'
import { Pinned } from '/libs/gridScroller'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import type { GridLayout } from './layout'

const MARKS = { none: ChevronDown, ascending: ArrowUp, descending: ArrowDown }

interface HeadRowProps {
  layout: GridLayout
  sort: Sort | null
  onPress: (field: FieldDefinition) => void
}

export const HeadRow = ({
  layout: { drawn, skippedWidth, idWidth, rowHeight, styles },
  sort,
  onPress
}: HeadRowProps): ReactElement => (
  <View role="row" style={[styles.row, styles.head, { height: rowHeight + 1 }]}>
    <Pinned role="columnheader" style={[styles.pinned, { width: idWidth }]}>
      <View style={styles.cell}>
        <Text variant="label" color="textSecondary">
          {t('table.id')}
        </Text>
      </View>
    </Pinned>
    <View style={{ width: skippedWidth }} />
    {drawn.map(({ field, width }) => {
      const way = sort?.descending ? 'descending' : 'ascending'
      const sorted = sort?.fieldId === field.id ? way : 'none'
      return (
        <View
          key={field.id}
          role="columnheader"
          style={[styles.slot, { width }]}
        >
          <Touchable
            aria-label={t(`table.heading.${sorted}`, { name: field.name })}
            onPress={() => onPress(field)}
            style={[styles.cell, isNumeric(field) && styles.numeric]}
          >
            <Text
              variant="label"
              color={sorted === 'none' ? 'text' : 'primary'}
              numberOfLines={2}
              style={styles.text}
            >
              {field.name}
            </Text>
            <Icon
              glyph={MARKS[sorted]}
              color={sorted === 'none' ? 'textSecondary' : 'primary'}
              size={16}
            />
          </Touchable>
        </View>
      )
    })}
  </View>
)
