import type { ExportedLayer } from './exporting'
import type { ImportedLayer } from './importing'

/** A layer whose features the plugin may read. Its file is the job's input at the same index. */
export type ReadableLayer = ExportedLayer & { id: string }

/** A call to the outside that the app has already made, as JSON text both ways. */
export interface AnsweredCall {
  call: string
  answer: string
}

/** What the plugin wrote is text that nobody has checked. */
export type PluginPass =
  | { ended: 'waiting'; call: string }
  | { ended: 'returned'; outcome: string }
  | { ended: 'madeLayer'; layer: ImportedLayer }

export interface PluginJobs {
  /**
   * Runs a command from its start, up to its first call that has no answer yet.
   * It has no time limit of its own: the app ends the worker.
   */
  runPlugin: {
    params: {
      source: string
      commandId: string
      /** What the plugin is told. The same `startedAt` gives the same dates and random numbers. */
      given: { input: unknown; project: unknown; startedAt: number }
      readable: ReadableLayer[]
      answered: AnsweredCall[]
    }
    result: PluginPass
    /** Marks where the plugin's own time begins and ends. */
    event: 'started' | 'stopped'
  }
}
