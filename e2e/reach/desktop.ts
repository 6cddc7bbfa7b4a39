import { spawn } from 'node:child_process'
import { once } from 'node:events'

/** Starts the desktop command on a free port, and gives the address that it prints. */
export const startGismap = async (
  [program, ...args]: string[],
  { cwd, env }: { cwd: string; env?: NodeJS.ProcessEnv }
) => {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit']
  })
  const [printed] = await Promise.race([
    once(child.stdout, 'data'),
    once(child, 'exit')
  ])
  const url = /http:\S+/.exec(String(printed))?.[0]
  if (!url) throw new Error(`gismap gave no address: ${printed}`)
  return { url, stop: () => void child.kill() }
}
