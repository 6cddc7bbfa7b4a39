import { useEffect, useEffectEvent, useRef, useState } from 'react'

import type { ReceivedPackage } from '/app/domain/exchange/models/Manifest'
import {
  discardPackage,
  listRelatives,
  readPackage,
  restoreProject
} from '/app/domain/exchange/services'
import type { Project } from '/app/domain/projects/models/Project'
import { clearStaging } from '/app/domain/storage/services/staging'
import { type Task, useTask } from '/app/view/data'
import { openProjectId, showOnMap } from '/app/view/navigation'
import type { NamedFile } from '/libs/files/types'

interface Opened {
  received: ReceivedPackage
  /** The project that is open comes first. */
  relatives: Project[]
}

interface OpenPackageState {
  opened: Opened | null
  task: Task
  read: () => void
  restore: () => void
  mergeInto: (projectId: string) => void
}

export const useOpenPackage = (file: NamedFile): OpenPackageState => {
  const task = useTask()
  const [opened, setOpened] = useState<Opened | null>(null)
  /** The package in staging, for as long as this screen must clear it away. */
  const owned = useRef<ReceivedPackage | null>(null)

  const release = (): ReceivedPackage | null => {
    const received = owned.current
    owned.current = null
    return received
  }

  const read = (): void =>
    void task.run(async controls => {
      const received = await readPackage(file, controls)
      if (controls.signal.aborted) return discardPackage(received)
      owned.current = received
      const relatives = await listRelatives(received)
      const isOpen = ({ id }: Project): number => Number(id === openProjectId())
      setOpened({
        received,
        relatives: relatives.sort((a, b) => isOpen(b) - isOpen(a))
      })
    })

  const start = useEffectEvent(read)
  useEffect(() => {
    start()
    return () => {
      const received = release()
      if (received) void discardPackage(received)
      void clearStaging(file.path)
    }
  }, [file.path])

  return {
    opened,
    task,
    read,
    restore: () =>
      void task.run(async controls => {
        const received = release()
        if (!received) return
        try {
          showOnMap((await restoreProject(received, controls)).id)
        } finally {
          // Restoring moves the package's files, so another try must unpack it again.
          setOpened(null)
          await discardPackage(received)
        }
      }),
    mergeInto: projectId => {
      const received = release()
      if (received) showOnMap(projectId, { name: 'merge', props: { received } })
    }
  }
}
