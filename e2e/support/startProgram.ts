import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout } from 'node:timers/promises'

const PATIENCE_MS = 200_000

/** Starts a server, waits until it is ready, and gives the way to stop it. */
export const startProgram = async (
  program: string,
  args: string[],
  options: SpawnOptions,
  isReady: () => Promise<boolean>
) => {
  const child = spawn(program, args, {
    ...options,
    stdio: ['ignore', 'ignore', 'pipe']
  })
  const ended = once(child, 'close')
  let log = ''
  child.stderr!.on('data', text => (log = `${log}${text}`.slice(-4000)))
  const kill = () => void child.kill('SIGKILL')
  process.once('exit', kill)
  const stop = async () => {
    process.off('exit', kill)
    kill()
    await ended
  }

  const deadline = Date.now() + PATIENCE_MS
  while (!(await isReady().catch(() => false))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop()
      throw new Error(`${program} did not start:\n${log}`)
    }
    await setTimeout(250)
  }
  return stop
}
