import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'

import { loadSqlite } from '/engine/host/node/loadSqlite'
import { type ByteStore, openOnStore } from '/engine/host/storeVfs'
import type { InputFile, ScratchDatabase } from '/engine/host/types'
import { jobList } from '/engine/jobs/jobList'
import type {
  FileRequest,
  JobFile,
  JobName,
  Jobs,
  StagedFile
} from '/engine/jobs/types'

export interface NodeJobOptions<Name extends JobName> {
  /** Where outputs are made. A staged file's `path` is its path on disk. */
  folder: string
  onProgress?: (fraction: number) => void
  onEvent?: (event: Jobs[Name]['event']) => void
  /** The path on disk of a file that the job asks for. */
  provide?: (request: FileRequest) => Promise<string | null>
}

const readableStore = (fd: number): ByteStore => ({
  size: () => fs.fstatSync(fd).size,
  readInto: (target, offset) =>
    fs.readSync(fd, target, 0, target.length, offset)
})

const writeAll = (fd: number, bytes: Uint8Array, offset: number): void => {
  for (let done = 0; done < bytes.length;) {
    done += fs.writeSync(fd, bytes, done, bytes.length - done, offset + done)
  }
}

/** Runs a job on this thread, over files on disk. Scratch that it has not staged is deleted. */
export const runJobInNode = async <Name extends JobName>(
  name: Name,
  files: JobFile[],
  params: Jobs[Name]['params'],
  { folder, onProgress, onEvent, provide }: NodeJobOptions<Name>
): Promise<Jobs[Name]['result']> => {
  const sqlite = await loadSqlite()
  const closers: (() => void)[] = []
  const unstaged = new Set<string>()

  const open = (file: string, flags: string): number => {
    const fd = fs.openSync(file, flags)
    closers.push(() => fs.closeSync(fd))
    return fd
  }
  const scratchPath = (): string => {
    const file = path.join(folder, randomUUID())
    unstaged.add(file)
    return file
  }
  const stage = async (file: string): Promise<StagedFile> => {
    if (!unstaged.delete(file)) throw new Error(`${file} is not scratch`)
    return { path: file, size: fs.statSync(file).size }
  }
  const database = (file: string, flags: string): ScratchDatabase => {
    const fd = open(file, flags)
    const db = openOnStore(sqlite, {
      ...readableStore(fd),
      ...(flags !== 'r' && {
        write: (bytes, offset) => writeAll(fd, bytes, offset),
        truncate: size => fs.ftruncateSync(fd, size)
      })
    })
    closers.push(() => db.close())
    const finish = (): Promise<StagedFile> => {
      db.close()
      return stage(file)
    }
    return { db, stageAsDatabase: finish, stageAsFile: finish }
  }
  const input = (file: JobFile): InputFile => {
    const store = readableStore(open(file.path, 'r'))
    const size = store.size()
    return {
      name: file.name,
      size,
      read: (offset, length) => {
        const bytes = new Uint8Array(
          Math.max(0, Math.min(length, size - offset))
        )
        return bytes.subarray(0, store.readInto(bytes, offset))
      },
      openDatabase: async options => {
        if (!options?.writable) return database(file.path, 'r')
        const copy = scratchPath()
        fs.copyFileSync(file.path, copy)
        return database(copy, 'r+')
      }
    }
  }

  try {
    fs.mkdirSync(folder, { recursive: true })
    return await jobList[name](files.map(input), params, {
      sqlite,
      createDatabase: async () => database(scratchPath(), 'w+'),
      createFile: async () => {
        const file = scratchPath()
        const fd = open(file, 'w')
        let size = 0
        return {
          write: (bytes, offset = size) => {
            writeAll(fd, bytes, offset)
            size = Math.max(size, offset + bytes.length)
          },
          stage: () => stage(file)
        }
      },
      requestFile: async request => {
        const file = await provide?.(request)
        return file ? input({ name: request.key, path: file }) : null
      },
      progress: fraction => onProgress?.(fraction),
      emit: event => onEvent?.(event)
    })
  } finally {
    for (const close of closers.reverse()) close()
    for (const file of unstaged) fs.rmSync(file, { force: true })
  }
}
