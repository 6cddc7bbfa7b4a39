import { useEffect, useState } from 'react'

import type { Connection } from '/app/domain/connections/models/Connection'
import {
  checkConnection,
  type ConnectionErrors,
  newConnection
} from '/app/domain/connections/services/connectionForm'
import {
  readPassword,
  removeConnection,
  saveConnection
} from '/app/domain/connections/services/connections'
import { type Task, useSettings, useTask } from '/app/view/data'
import type { ServiceScreens } from '/app/view/routes/services'
import { useDiscardQuestion } from '/app/view/useDiscardQuestion'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toastError } from '/ui/Toast'

import { useConnectionTest } from './useConnectionTest'

type Draft = Connection & { password?: string }

interface ConnectionForm {
  draft: Draft
  errors: ConnectionErrors
  change: (values: Partial<Draft>) => void
  task: Task
  test: ReturnType<typeof useConnectionTest>
  runTest: () => void
  save: () => void
  /** Null for a new connection. */
  remove: (() => void) | null
}

export const useConnectionForm = ({
  kind,
  connectionId
}: ServiceScreens['connection']): ConnectionForm => {
  const saved = useSettings().connections.find(({ id }) => id === connectionId)
  const [draft, setDraft] = useState<Draft>(() => saved ?? newConnection(kind))
  const [errors, setErrors] = useState<ConnectionErrors>({})
  const [hasTyped, setHasTyped] = useState(false)
  const leave = useDiscardQuestion(hasTyped)
  const test = useConnectionTest()
  const task = useTask()
  useEffect(() => {
    if (saved)
      readPassword(saved).then(
        password => setDraft(now => ({ password, ...now })),
        toastError
      )
  }, [saved])

  const whenValid =
    (use: (connection: Connection, password?: string) => void) => (): void => {
      const { password, ...connection } = draft
      const checked = checkConnection(connection)
      if ('errors' in checked) setErrors(checked.errors)
      else use(checked, password)
    }
  const remove = async (connection: Connection): Promise<void> => {
    const title = t('services.connection.removeTitle', {
      name: connection.name
    })
    if (await confirm({ title, action: t('common.remove'), danger: true }))
      await removeConnection(connection).then(leave)
  }

  return {
    draft,
    errors,
    change: values => {
      setDraft(now => ({ ...now, ...values }))
      setErrors({})
      setHasTyped(true)
      test.clear()
    },
    task,
    test,
    runTest: whenValid(test.run),
    save: whenValid(
      (connection, password) =>
        void task.run(async () => {
          await saveConnection(
            connection,
            password ?? (await readPassword(connection))
          )
          leave()
        })
    ),
    remove: saved ? () => void task.run(() => remove(saved)) : null
  }
}
