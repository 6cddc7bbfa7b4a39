import Save from 'lucide-react-native/icons/save'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useHasLargeText, useIsWide } from '/app/theme'
import { goBack } from '/app/view/navigation'
import type { ScreenProps } from '/app/view/routes'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Screen } from '/ui/Screen'
import { Scroller } from '/ui/Scroller'
import { Segmented } from '/ui/Segmented'
import { Stack } from '/ui/Stack'

import { Editor } from './Editor'
import { Pane, Result } from './Result'
import { Saved } from './Saved'
import { styles } from './styles'
import { Tables } from './Tables'
import { useSavedQueries } from './useSavedQueries'
import { SQL_TABS, useSql } from './useSql'

export const SqlScreen = ({
  projectId,
  sql: approvedSql
}: ScreenProps['sql']): ReactElement => {
  const sql = useSql(projectId, approvedSql)
  const saved = useSavedQueries(projectId, sql)
  const isLarge = useHasLargeText()
  const isWide = useIsWide()

  return (
    <Screen
      fill
      title={t('sql.title')}
      onBack={goBack}
      actions={
        <IconButton
          icon={Save}
          label={t('sql.save')}
          disabled={!sql.draft.query.sql.trim()}
          onPress={saved.save}
        />
      }
    >
      <Stack grow gap="none" style={isWide && styles.sideBySide}>
        <Scroller
          style={isWide ? styles.editorBeside : styles.editor}
          contentContainerStyle={styles.editorBody}
        >
          <Editor sql={sql} />
        </Scroller>
        <Stack
          grow
          gap="none"
          style={isLarge ? styles.outputWithLargeText : styles.output}
        >
          <View style={styles.tabs}>
            <Segmented
              tabs
              label={t('sql.views')}
              options={SQL_TABS.map(value => ({
                value,
                label: t(`sql.${value}`)
              }))}
              value={sql.tab}
              onChange={sql.setTab}
            />
          </View>
          {sql.tab === 'result' && <Result sql={sql} />}
          {sql.tab === 'tables' && (
            <Pane>
              <Tables projectId={projectId} sql={sql} />
            </Pane>
          )}
          {sql.tab === 'saved' && (
            <Pane>
              <Saved {...saved} />
            </Pane>
          )}
        </Stack>
      </Stack>
    </Screen>
  )
}
