import type { Connection } from '/app/domain/connections/models/Connection'
import {
  type RemoteResult,
  remoteResultSchema
} from '/app/domain/connections/models/RemoteResult'

import { callConnection, type CallOptions, readAnswer } from './callConnection'

/** The server sets the real limit, and the user can cancel. */
const TIMEOUT_MS = 3_600_000

/** Aborting `signal` closes the request, which tells the server to stop the query. */
export const runRemoteSql = async (
  connection: Connection,
  sql: string,
  options: Pick<CallOptions, 'signal' | 'password' | 'timeoutMs'> = {}
): Promise<RemoteResult> =>
  readAnswer(
    remoteResultSchema,
    await callConnection(connection, '', {
      timeoutMs: TIMEOUT_MS,
      ...options,
      method: 'POST',
      body: { json: { sql, readOnly: !connection.allowsWrites } }
    })
  )
