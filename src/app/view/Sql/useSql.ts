import { useEffect, useEffectEvent, useState } from 'react'
import { Keyboard } from 'react-native'

import type { QueryDraft, QueryOutcome } from '/app/domain/sql/models/Query'
import type { QueryResult } from '/app/domain/sql/models/QueryResult'
import {
  addResultAsLayer,
  discardResult
} from '/app/domain/sql/services/results'
import {
  LIST_COLUMNS,
  runLocalQuery,
  runRemoteQuery
} from '/app/domain/sql/services/runQuery'
import { recordRun } from '/app/domain/sql/services/savedQueries'
import { type Task, useTask } from '/app/view/data'
import { showOnMap } from '/app/view/navigation'
import { messageText, t } from '/locales/translate'
import { askText } from '/ui/Dialog/prompts'
import { toast, toastError } from '/ui/Toast'

import { type Draft, useDraft } from './useDraft'

export const SQL_TABS = ['result', 'tables', 'saved'] as const
export type SqlTab = (typeof SQL_TABS)[number]

export interface Sql {
  draft: Draft
  tab: SqlTab
  setTab: (tab: SqlTab) => void
  result: QueryResult | null
  lastRun: (QueryDraft & QueryOutcome) | null
  running: Task
  adding: Task
  canRun: boolean
  run: () => void
  /** Runs a query that lists a server's columns, and leaves the editor as it is. */
  listRemoteTables: () => void
  addAsLayer: () => void
}

export const useSql = (projectId: string, approvedSql?: string): Sql => {
  const draft = useDraft(projectId, approvedSql)
  const [tab, setTab] = useState<SqlTab>('tables')
  const [result, setResult] = useState<QueryResult | null>(null)
  const [lastRun, setLastRun] = useState<Sql['lastRun']>(null)
  const [running, adding] = [useTask(), useTask()]
  const { query, connection } = draft
  const hasEngine = query.engine === 'local' || !!connection

  useEffect(
    () => () => void (result && discardResult(result).catch(toastError)),
    [result]
  )

  const record = (
    sql: string,
    status: QueryOutcome['status'],
    rowCount = 0
  ): void => {
    const lastRunAt = new Date().toISOString()
    const outcome = { ...query, sql, status, rowCount, lastRunAt }
    setLastRun(outcome)
    recordRun(projectId, outcome).catch(toastError)
  }

  const run = (sql: string): void => {
    Keyboard.dismiss()
    adding.clearError()
    setTab('result')
    setResult(null)
    void running.run(async ({ signal }) => {
      try {
        const found = await (connection
          ? runRemoteQuery(connection, sql, signal)
          : runLocalQuery(projectId, sql, signal))
        setResult(found)
        record(sql, 'done', found.rowCount)
      } catch (error) {
        if (!signal.aborted) record(sql, 'error')
        throw error
      }
    })
  }

  const runApproved = useEffectEvent(() => approvedSql && run(approvedSql))
  useEffect(() => void runApproved(), [])

  const addAsLayer = async (): Promise<void> => {
    const name = await askText({
      title: t('sql.addAsLayer'),
      label: t('sql.name'),
      action: t('common.add'),
      initial: t('sql.layerName')
    })
    if (!name || !result) return
    const added = await adding.run(controls =>
      addResultAsLayer(projectId, result, name, controls)
    )
    if (!added) return
    const [warning] = added.warnings
    if (warning) {
      const values = { source: name, ...warning.values }
      toast(messageText({ ...warning, values }), { tone: 'warning' })
    } else toast(t('files.addData.added', { count: 1, name }))
    showOnMap(projectId, {
      name: 'layer',
      props: { layerId: added.layer.id, isNew: true }
    })
  }

  return {
    draft,
    tab,
    setTab,
    result,
    lastRun,
    running,
    adding,
    canRun: hasEngine && !!query.sql.trim() && !adding.running,
    run: () => run(query.sql),
    listRemoteTables: () => run(LIST_COLUMNS),
    addAsLayer: () => void addAsLayer()
  }
}
