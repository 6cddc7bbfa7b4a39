import { z } from 'zod'

import type { Connection } from '/app/domain/connections/models/Connection'

import { callConnection, type CallOptions, readAnswer } from './callConnection'
import { runRemoteSql } from './remoteSql'

const TIMEOUT_MS = 30_000

/** Resolves if the server takes the credentials and answers as its kind should. */
export const testConnection = async (
  connection: Connection,
  controls: Pick<CallOptions, 'signal' | 'password'>
): Promise<void> => {
  const options = { ...controls, timeoutMs: TIMEOUT_MS }
  if (connection.kind === 'python')
    readAnswer(
      z.object({}),
      await callConnection(connection, '/health', options)
    )
  else
    await runRemoteSql(
      { ...connection, allowsWrites: false },
      'SELECT 1',
      options
    )
}
