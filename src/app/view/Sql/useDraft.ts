import { useRef, useState } from 'react'

import type { Connection } from '/app/domain/connections/models/Connection'
import type { QueryDraft } from '/app/domain/sql/models/Query'
import { useSettings } from '/app/view/data'

const BLANK: QueryDraft = { sql: '', engine: 'local', connectionId: null }

/** By project, so that the text is still there after a look at the map. */
const drafts = new Map<string, QueryDraft>()

interface Selection {
  start: number
  end: number
}

export interface Draft {
  query: QueryDraft
  /** Those of the chosen engine. */
  connections: Connection[]
  connection: Connection | undefined
  change: (values: Partial<QueryDraft>) => void
  onSelect: (selection: Selection) => void
  /** Puts text at the cursor. */
  insert: (text: string) => void
}

export const useDraft = (projectId: string, sql?: string): Draft => {
  const [query, setQuery] = useState(
    sql === undefined ? (drafts.get(projectId) ?? BLANK) : { ...BLANK, sql }
  )
  const selection = useRef<Selection | null>(null)
  const connections = useSettings().connections.filter(
    ({ kind }) => kind === query.engine
  )
  const connection =
    connections.find(({ id }) => id === query.connectionId) ?? connections[0]

  const change: Draft['change'] = values => {
    const next = { ...query, ...values }
    drafts.set(projectId, next)
    setQuery(next)
  }

  return {
    query: { ...query, connectionId: connection?.id ?? null },
    connections,
    connection,
    change,
    onSelect: range => (selection.current = range),
    insert: text => {
      const { start, end } = selection.current ?? {
        start: Infinity,
        end: Infinity
      }
      const before = query.sql.slice(0, start)
      const head = before + (/[^\s(.]$/.test(before) ? ' ' : '') + text
      selection.current = { start: head.length, end: head.length }
      change({ sql: head + query.sql.slice(end) })
    }
  }
}
