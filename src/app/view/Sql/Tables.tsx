import Table from 'lucide-react-native/icons/table'
import { type ReactElement, useState } from 'react'

import {
  type LayerTable,
  sqlColumns,
  sqlName,
  sqlTables
} from '/app/domain/sql/services/sqlTables'
import { useLayers } from '/app/view/data'
import { countText } from '/app/view/Table/valueText'
import { SQL_FUNCTIONS } from '/engine/jobs/types/sqlFunctions'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Chip } from '/ui/Chip'
import { List, ListItem } from '/ui/List'
import { OptionsDialog } from '/ui/Select/OptionsDialog'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import type { Draft } from './useDraft'
import type { Sql } from './useSql'

const JOIN_EXAMPLE = `FROM zones z JOIN pts p
ON p.rowid IN nearby('pts', z.geom)
AND ST_Contains(z.geom, p.geom)`

const FUNCTIONS = Object.entries(SQL_FUNCTIONS).map(([name, parameters]) => ({
  value: name,
  label: name,
  detail: parameters
}))

/** The rest of a very wide table waits for a tap. */
const FIRST_COLUMNS = 12

const TableEntry = ({
  table,
  draft
}: {
  table: LayerTable
  draft: Draft
}): ReactElement => {
  const [showsAll, setShowsAll] = useState(false)
  const count = table.layer.table.featureCount
  const rows = t('table.rows', { count, all: countText(count) })
  const columns = sqlColumns(table)
  const hidden = showsAll ? 0 : columns.length - FIRST_COLUMNS
  const name = sqlName(table.name)

  return (
    <Stack gap="s">
      <List>
        <ListItem
          icon={Table}
          title={table.name}
          subtitle={
            table.crs ? `${rows} · ${table.crs.code ?? table.crs.name}` : rows
          }
          onPress={() =>
            draft.insert(
              draft.query.sql.trim() ? name : `SELECT * FROM ${name}`
            )
          }
        />
      </List>
      <Row wrap gap="xs">
        {(hidden > 0 ? columns.slice(0, FIRST_COLUMNS) : columns).map(
          column => (
            <Chip
              key={column.name}
              label={`${column.name} · ${column.type}`}
              onPress={() => draft.insert(sqlName(column.name))}
            />
          )
        )}
        {hidden > 0 && (
          <Button
            variant="text"
            label={t('sql.moreFields', { count: hidden })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
    </Stack>
  )
}

export const Tables = ({
  projectId,
  sql
}: {
  projectId: string
  sql: Sql
}): ReactElement => {
  const { draft } = sql
  const { data: layers } = useLayers(projectId)
  const [showsFunctions, setShowsFunctions] = useState(false)
  const tables = sqlTables(layers ?? []).reverse()

  if (draft.query.engine !== 'local') {
    return (
      <>
        <Text color="textSecondary">{t('sql.remoteTables')}</Text>
        <Button
          variant="secondary"
          label={t('sql.listRemoteTables')}
          disabled={
            !draft.connection || sql.running.running || sql.adding.running
          }
          onPress={sql.listRemoteTables}
        />
      </>
    )
  }
  return (
    <>
      {layers && tables.length === 0 && (
        <Text color="textSecondary">{t('sql.noTables')}</Text>
      )}
      {tables.map(table => (
        <TableEntry key={table.layer.id} table={table} draft={draft} />
      ))}
      <Text variant="small" color="textSecondary">
        {t('sql.help')}
      </Text>
      <Text variant="small" selectable>
        {JOIN_EXAMPLE}
      </Text>
      <Button
        variant="secondary"
        label={t('sql.functions')}
        onPress={() => setShowsFunctions(true)}
      />
      {showsFunctions && (
        <OptionsDialog
          title={t('sql.functions')}
          options={FUNCTIONS}
          isChosen={() => false}
          onClose={() => setShowsFunctions(false)}
          onChoose={name => {
            setShowsFunctions(false)
            draft.insert(`${name}(`)
          }}
        />
      )}
    </>
  )
}
