import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const projectRoot = fileURLToPath(new URL('../..', import.meta.url))

/** Runs a program in the project's folder, and ends this process if it fails. */
export const run = (program, args, options = {}) => {
  const { status, error } = spawnSync(program, args, {
    cwd: projectRoot,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    ...options
  })
  if (error) console.error(`${program}: ${error.message}`)
  if (status !== 0) process.exit(status ?? 1)
}

export const findOnPath = (...names) =>
  names
    .flatMap(name =>
      [...process.env.PATH.split(path.delimiter), '/usr/sbin'].map(folder =>
        path.join(folder, name)
      )
    )
    .find(existsSync)
