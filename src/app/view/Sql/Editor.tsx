import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'

import { SQL_ENGINES } from '/app/domain/sql/models/Query'
import { useIsWide } from '/app/theme'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Select } from '/ui/Select'
import { Row, Stack } from '/ui/Stack'
import { TextField } from '/ui/TextField'

import { styles } from './styles'
import type { Sql } from './useSql'

const LINES = { narrow: 4, wide: 10 }

export const Editor = ({ sql }: { sql: Sql }): ReactElement => {
  const { query, connections, connection, change, onSelect } = sql.draft
  const kind = query.engine
  const isWide = useIsWide()

  return (
    <Stack gap="s">
      <TextField
        label={t('sql.query')}
        placeholder={t('sql.example')}
        multiline
        numberOfLines={isWide ? LINES.wide : LINES.narrow}
        // iOS otherwise makes the quotes curly.
        keyboardType="ascii-capable"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={query.sql}
        onChangeText={text => change({ sql: text })}
        onSelectionChange={event => onSelect(event.nativeEvent.selection)}
      />
      <Row style={styles.runRow}>
        <Stack grow>
          <Select
            label={t('sql.engine')}
            options={SQL_ENGINES.map(value => ({
              value,
              label: t(`sql.engines.${value}`)
            }))}
            value={query.engine}
            onChange={engine => change({ engine })}
          />
        </Stack>
        <Button
          icon={Play}
          label={t('sql.run')}
          disabled={!sql.canRun}
          busy={sql.running.running}
          onPress={sql.run}
        />
      </Row>
      {connection && (
        <Select
          label={t('sql.connection')}
          hint={connection.allowsWrites ? t('sql.allowsWrites') : undefined}
          options={connections.map(({ id, name, url }) => ({
            value: id,
            label: name,
            detail: url
          }))}
          value={connection.id}
          onChange={connectionId => change({ connectionId })}
        />
      )}
      {!connection && kind !== 'local' && (
        <Notice message={t('sql.noConnection')}>
          <Button
            variant="text"
            label={t('services.connection.add')}
            onPress={() => openScreen('connection', { kind })}
          />
        </Notice>
      )}
    </Stack>
  )
}
