import variant from '@jitl/quickjs-wasmfile-release-sync'
import {
  newQuickJSWASMModuleFromVariant,
  newVariant,
  type QuickJSContext
} from 'quickjs-emscripten-core'

import { UserError } from '/errors/UserError'

import { PRELUDE } from './prelude'

const MEMORY_LIMIT_MB = 128
const PAGES_PER_MB = 16
const FIRST_MEMORY_MB = 16
/** Low enough that QuickJS notices before the worker's own stack runs out. */
const STACK_BYTES = 200_000
const LONGEST_REASON = 300

/** All that a plugin can reach. Only text goes in and out. */
export interface Doors {
  openFeatures: (layerId: string) => string
  nextFeatures: (cursor: string) => string
  /** Empty while there is no answer. */
  answerTo: (call: string) => string
}

interface Command {
  source: string
  commandId: string
  given: unknown
}

/** QuickJS cannot measure its own allocations in WebAssembly, so the memory itself is capped. */
class CappedMemory extends WebAssembly.Memory {
  isExhausted = false

  constructor() {
    super({
      initial: FIRST_MEMORY_MB * PAGES_PER_MB,
      maximum: MEMORY_LIMIT_MB * PAGES_PER_MB
    })
  }

  override grow(pages: number): number {
    this.isExhausted = true
    const before = super.grow(pages)
    this.isExhausted = false
    return before
  }
}

const evaluate = (
  context: QuickJSContext,
  { source, commandId, given }: Command,
  doors: Doors
): string | null => {
  const door = (name: keyof Doors): ReturnType<typeof context.newFunction> =>
    context.newFunction(name, text =>
      context.newString(doors[name](context.getString(text)))
    )
  const start = context
    .callFunction(
      context.evalCode(PRELUDE, 'gismap.js').unwrap(),
      context.undefined,
      context.newString(JSON.stringify(given)),
      door('openFeatures'),
      door('nextFeatures'),
      door('answerTo')
    )
    .unwrap()
  const running = context
    .callFunction(
      start,
      context.undefined,
      context.evalCode(source, 'plugin.js', { type: 'module' }).unwrap(),
      context.newString(commandId)
    )
    .unwrap()
  context.runtime.executePendingJobs().unwrap()

  const state = context.getPromiseState(running)
  return state.type === 'pending'
    ? null
    : context.getString(context.unwrapResult(state))
}

const reasonOf = (error: unknown): string => {
  const { message, cause } = error as Error & { cause?: { stack?: unknown } }
  const place = /plugin\.js:\d+/.exec(String(cause?.stack))?.[0]
  return String(message).slice(0, LONGEST_REASON) + (place ? ` (${place})` : '')
}

/**
 * A new interpreter with a memory of its own, which is dropped whole, so no handle needs freeing.
 * The function gives the command's result as JSON, or null if the command still waits.
 */
export const createSandbox = async (): Promise<
  (command: Command, doors: Doors) => string | null
> => {
  const wasmMemory = new CappedMemory()
  const quickJs = await newQuickJSWASMModuleFromVariant(
    newVariant(variant, { wasmMemory })
  )
  const context = quickJs.newContext()
  context.runtime.setMaxStackSize(STACK_BYTES)

  return (command, doors) => {
    try {
      return evaluate(context, command, doors)
    } catch (error) {
      throw wasmMemory.isExhausted
        ? new UserError('plugins.stopped.memory', { limit: MEMORY_LIMIT_MB })
        : new UserError('plugins.stopped.failed', { reason: reasonOf(error) })
    }
  }
}
