import { type Query, savedQueries } from '/app/domain/sql/models/Query'
import {
  isSameQuery,
  NEVER_RUN,
  queryNamed,
  saveQuery
} from '/app/domain/sql/services/savedQueries'
import { useProjectItems } from '/app/view/data'
import { t } from '/locales/translate'
import { askText, confirm } from '/ui/Dialog/prompts'
import { toast, toastError } from '/ui/Toast'

import type { Sql } from './useSql'

export interface SavedQueries {
  queries: Query[]
  save: () => void
  load: (query: Query) => void
  remove: (query: Query) => void
}

export const useSavedQueries = (
  projectId: string,
  { draft, lastRun }: Sql
): SavedQueries => {
  const { data: queries = [] } = useProjectItems(savedQueries, projectId)
  const typed = draft.query
  const same = queries.find(query => isSameQuery(query, typed))

  const save = async (): Promise<void> => {
    const name = await askText({
      title: t('sql.save'),
      label: t('sql.name'),
      action: t('common.save'),
      initial: same?.name
    })
    if (!name) return
    const old = queryNamed(queries, name)
    const title = t('sql.replaceSaved', { name })
    if (
      old &&
      old !== same &&
      !(await confirm({ title, action: t('sql.replace') }))
    )
      return
    const outcome = lastRun && isSameQuery(lastRun, typed) ? lastRun : same
    await saveQuery(projectId, name, { ...(outcome ?? NEVER_RUN), ...typed })
    toast(t('sql.savedAs', { name }))
  }

  const load = async ({ sql, engine, connectionId }: Query): Promise<void> => {
    const isFree = !!same || !typed.sql.trim()
    const question = { title: t('sql.replaceTyped'), action: t('sql.replace') }
    if (isFree || (await confirm(question)))
      draft.change({ sql, engine, connectionId })
  }

  const remove = async ({ id, name }: Query): Promise<void> => {
    const title = t('sql.deleteTitle', { name })
    if (await confirm({ title, action: t('common.delete'), danger: true }))
      await savedQueries.remove(projectId, id)
  }

  return {
    queries,
    save: () => void save().catch(toastError),
    load: query => void load(query),
    remove: query => void remove(query).catch(toastError)
  }
}
