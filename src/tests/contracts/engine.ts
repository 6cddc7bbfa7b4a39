import type { JobFile, StagedFile } from '/engine/jobs/types'
import type { UserError } from '/errors/UserError'
import type { JobOptions } from '/libs/engine/types'

import {
  type Adapters,
  bytesOf,
  type Contract,
  outcomeOf,
  textOf
} from './contract'
import { numbersAt, sumIn } from './database'

/** Runs a job of `./jobList`, which the app's types do not know. */
export const runJob = <Result = StagedFile>(
  { engine }: Adapters,
  name: string,
  files: JobFile[] = [],
  options?: JobOptions<never>
): Promise<Result> =>
  engine.run(name as never, files, {} as never, options) as Promise<Result>

export const startSpinning = (
  adapters: Adapters,
  signal?: AbortSignal
): Promise<{ outcome: Promise<string> }> =>
  new Promise(resolve => {
    const outcome = outcomeOf(
      runJob(adapters, 'spin', [], {
        signal,
        onEvent: () => resolve({ outcome })
      })
    )
  })

export const engineContract: Contract = {
  'takes a file and gives a file, with progress and events on the way': {
    observe: async (adapters, folder) => {
      const path = `${folder}/Forêt #1 100%.txt`
      await adapters.files.write(path, bytesOf('abc'))
      const heard: unknown[] = []
      const hear = (news: unknown): void => void heard.push(news)
      const staged = await runJob(adapters, 'reverse', [{ name: 'in', path }], {
        onProgress: hear,
        onEvent: hear
      })
      return [
        textOf(await adapters.files.read(staged.path)),
        staged.size,
        heard
      ]
    },
    expected: ['> cba', 5, [0.5, 'in']]
  },
  'gives a job the files that it asks for, and fails it with the reason when one cannot be had':
    {
      observe: async (adapters, folder) => {
        const path = `${folder}/a`
        await adapters.files.write(path, bytesOf('abc'))
        const tail = (last: () => string): Promise<unknown> =>
          runJob(adapters, 'tail', [], {
            provide: async ({ key }) =>
              key === 'last' ? last() : key === 'there' ? path : null
          })
        const refusal = tail(() => {
          throw new Error('No signal')
        }).catch(({ message }: Error) => message)
        return [await refusal, await tail(() => path)]
      },
      expected: ['No signal', [3, [98, 99], null, 3]]
    },
  'makes a database that the app adopts and writes to': {
    observe: async (adapters, folder) => {
      const staged = await runJob(adapters, 'create')
      await adapters.databases.adopt(staged.path, `${folder}/a.gpkg`)
      const db = await adapters.databases.open(`${folder}/a.gpkg`)
      await db.query('INSERT INTO numbers VALUES (8)')
      return [await sumIn(db), await adapters.files.size(staged.path)]
    },
    expected: [50, null]
  },
  'reuses its copy of a database until the stamp changes': {
    observe: async (adapters, folder) => {
      const path = `${folder}/a.gpkg`
      const db = await numbersAt(adapters, path)
      const sumAt = (databaseStamp: string): Promise<number> =>
        runJob(adapters, 'sum', [{ name: 'a', path, databaseStamp }])
      const first = await sumAt('1')
      await db.query('INSERT INTO numbers VALUES (10)')
      return [first, await sumAt('1'), await sumAt('2')]
    },
    expected: [3, 3, 13]
  },
  'changes only a private copy, and reads the plain file that it made': {
    observe: async (adapters, folder) => {
      const file = { name: 'a', path: `${folder}/a.gpkg`, databaseStamp: '1' }
      const db = await numbersAt(adapters, file.path)
      const { path } = await runJob(adapters, 'double', [file])
      return [
        await runJob(adapters, 'sum', [{ name: 'b', path }]),
        await runJob(adapters, 'sum', [file]),
        await sumIn(db)
      ]
    },
    expected: [6, 3, 3]
  },
  'carries an error for the user across, and fails on a missing file': {
    observe: async (adapters, folder) => {
      const error = await runJob<UserError>(adapters, 'refuse').catch(
        (refusal: UserError) => refusal
      )
      const missing = { name: 'a', path: `${folder}/none` }
      return [
        [error.name, error.key, error.values],
        await outcomeOf(runJob(adapters, 'reverse', [missing]))
      ]
    },
    expected: [['UserError', 'common.moreFor', { name: 'trees' }], 'failed']
  },
  'runs a job beside an endless one, which a cancel ends': {
    observe: async adapters => {
      const stop = new AbortController()
      const { outcome } = await startSpinning(adapters, stop.signal)
      const beside = await outcomeOf(runJob(adapters, 'create'))
      stop.abort()
      return [
        beside,
        await outcome,
        await outcomeOf(runJob(adapters, 'create'))
      ]
    },
    expected: ['done', 'cancelled', 'done']
  }
}
