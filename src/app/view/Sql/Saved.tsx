import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { formatValue } from '/app/domain/collecting/services/formatValue'
import type { Query } from '/app/domain/sql/models/Query'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { List, ListItem } from '/ui/List'
import { Text } from '/ui/Text'

import type { SavedQueries } from './useSavedQueries'

const summary = ({ engine, status, rowCount, lastRunAt }: Query): string => {
  const place = t(`sql.engines.${engine}`)
  if (status === 'idle') return place
  const values = { count: rowCount, when: formatValue('datetime', lastRunAt) }
  return `${place} · ${t(status === 'done' ? 'sql.lastRun' : 'sql.lastFailed', values)}`
}

export const Saved = ({ queries, load, remove }: SavedQueries): ReactElement =>
  queries.length === 0 ? (
    <Text color="textSecondary">{t('sql.noSaved')}</Text>
  ) : (
    <List>
      {queries.map(query => (
        <ListItem
          key={query.id}
          title={query.name}
          subtitle={summary(query)}
          onPress={() => load(query)}
          trailing={
            <IconButton
              icon={Trash}
              label={t('sql.delete', { name: query.name })}
              onPress={() => remove(query)}
            />
          }
        />
      ))}
    </List>
  )
