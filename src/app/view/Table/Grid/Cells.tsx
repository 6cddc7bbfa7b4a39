import MapPin from 'lucide-react-native/icons/map-pin'
import { createContext, memo, type ReactElement, useContext } from 'react'
// The plain Text: the design system's follows the theme by itself, which is slow by the hundred.
import { Text } from 'react-native'

import type { TableRow } from '/app/domain/table/models/TableView'
import { type FieldDefinition, isNumeric } from '/geo/fields'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'
import { Touchable } from '/ui/Touchable'

import { absenceText, cellText } from '../valueText'
import type { GridStyles } from './styles'

export const RowContext = createContext<TableRow>({ id: 0, cells: {} })

interface IdButtonProps {
  styles: GridStyles
  onPress: (id: number) => void
}

export const IdButton = memo(
  ({ styles, onPress }: IdButtonProps): ReactElement => {
    const { id } = useContext(RowContext)
    return (
      <Touchable
        aria-label={t('table.showOnMap', { id })}
        onPress={() => onPress(id)}
        style={styles.cell}
      >
        <Icon glyph={MapPin} color="primary" size={16} />
        <Text style={[styles.value, styles.link]}>{id}</Text>
      </Touchable>
    )
  }
)

interface ValueButtonProps {
  field: FieldDefinition
  styles: GridStyles
  onPress: (id: number, fieldId: string) => void
}

export const ValueButton = memo(
  ({ field, styles, onPress }: ValueButtonProps): ReactElement => {
    const { id, cells } = useContext(RowContext)
    const value = cells[field.id] ?? null
    const text = cellText(field.type, value)
    const isAbsent = absenceText(value) !== null
    return (
      <Touchable
        aria-label={`${field.name}: ${text}`}
        onPress={() => onPress(id, field.id)}
        style={[styles.cell, isNumeric(field) && styles.numeric]}
      >
        <Text
          numberOfLines={1}
          style={[styles.value, isAbsent && styles.absent]}
        >
          {text}
        </Text>
      </Touchable>
    )
  }
)
