import Layers from 'lucide-react-native/icons/layers'
import type { ReactElement, ReactNode } from 'react'

import {
  hasGeometry,
  type QueryResult
} from '/app/domain/sql/models/QueryResult'
import { PAGE_SIZE } from '/app/domain/table/models/TableView'
import { Pager } from '/app/view/Table/Pager'
import { countText } from '/app/view/Table/valueText'
import { errorText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Scroller } from '/ui/Scroller'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { ResultGrid } from './ResultGrid'
import { styles } from './styles'
import { useResultPage } from './useResultPage'
import type { Sql } from './useSql'

export const Pane = ({ children }: { children: ReactNode }): ReactElement => (
  <Scroller style={styles.fill} contentContainerStyle={styles.pane}>
    {children}
  </Scroller>
)

const Rows = ({
  result,
  sql
}: {
  result: QueryResult
  sql: Sql
}): ReactElement => {
  const { fields, rows, error, page, setPage } = useResultPage(result)
  const { rowCount: count } = result
  const { adding } = sql
  const problem = adding.error ?? (error ? errorText(error) : null)

  return (
    <Stack grow gap="none">
      <Stack gap="s" style={styles.summary}>
        {adding.running ? (
          <Progress
            label={t('sql.adding')}
            fraction={adding.progress}
            onCancel={adding.cancel}
          />
        ) : (
          <Row wrap style={styles.count}>
            <Text role="status" variant="strong">
              {t('table.rows', { count, all: countText(count) })}
            </Text>
            {hasGeometry(result) && count > 0 && (
              <Button
                variant="secondary"
                icon={Layers}
                label={t('sql.addAsLayer')}
                onPress={sql.addAsLayer}
              />
            )}
          </Row>
        )}
        {result.isTruncated && (
          <Notice tone="warning" message={t('sql.truncated')} />
        )}
        {problem && <Notice tone="error" message={problem} />}
      </Stack>
      <ResultGrid fields={fields} rows={rows} />
      {count > PAGE_SIZE && (
        <Pager page={page} total={count} onPage={setPage} />
      )}
    </Stack>
  )
}

export const Result = ({ sql }: { sql: Sql }): ReactElement => {
  const { result, running } = sql
  if (result?.path) return <Rows key={result.path} result={result} sql={sql} />

  return (
    <Pane>
      {running.running ? (
        <Progress label={t('sql.running')} onCancel={running.cancel} />
      ) : running.error ? (
        <Notice tone="error" message={running.error} />
      ) : (
        <Text color="textSecondary">
          {t(result ? 'sql.noColumns' : 'sql.noResult')}
        </Text>
      )}
    </Pane>
  )
}
