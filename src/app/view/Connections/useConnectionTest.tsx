import { type ReactElement, useState } from 'react'

import type { Connection } from '/app/domain/connections/models/Connection'
import { testConnection } from '/app/domain/connections/services/testConnection'
import { useTask } from '/app/view/data'
import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'

interface ConnectionTest {
  isRunning: boolean
  /** What the last test found. */
  outcome: ReactElement | null
  run: (connection: Connection, password?: string) => void
  clear: () => void
}

export const useConnectionTest = (): ConnectionTest => {
  const task = useTask()
  const [hasPassed, setHasPassed] = useState(false)
  const message =
    task.error ?? (hasPassed ? t('services.connection.works') : null)

  return {
    isRunning: task.running,
    outcome:
      message === null ? null : (
        <Notice tone={task.error ? 'error' : 'success'} message={message} />
      ),
    run: (connection, password) =>
      void task.run(async ({ signal }) => {
        setHasPassed(false)
        await testConnection(connection, { signal, password })
        setHasPassed(true)
      }),
    clear: () => {
      task.cancel()
      task.clearError()
      setHasPassed(false)
    }
  }
}
