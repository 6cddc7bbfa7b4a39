import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { useStyles } from '/app/theme'
import type { CsvPreview } from '/engine/jobs/types/csv'
import { t } from '/locales/translate'
import { Text } from '/ui/Text'

import { makeStyles } from './styles'

const MOST_COLUMNS = 60

export const CsvTable = ({ columns, rows }: CsvPreview): ReactElement => {
  const styles = useStyles(makeStyles)

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('files.csv.preview')}
      style={styles.table}
      contentContainerStyle={styles.columns}
    >
      {columns.slice(0, MOST_COLUMNS).map(({ name, type }, column) => (
        <View key={column} style={styles.column}>
          <View style={styles.heading}>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {t(`files.fieldType.${type}`)}
            </Text>
          </View>
          {rows.map((cells, row) => (
            <Text
              key={row}
              variant="small"
              numberOfLines={1}
              style={styles.cell}
            >
              {cells[column] || '\u00a0'}
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  )
}
