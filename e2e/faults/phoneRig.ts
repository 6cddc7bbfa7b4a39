import { type ChildProcess, execFileSync, fork } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { build, type Plugin } from 'esbuild'

import bundleEngine from '../../scripts/jest/globalSetup.cjs'
import { ensureDebian } from '../../scripts/system/install.mjs'
import { type DiskFault, Killed, type Rig } from './rig'

const MODES: Record<DiskFault, number> = {
  failedWrite: 1,
  fullDisk: 2,
  killInWrite: 3
}

/** The same native modules as in Jest: real SQLite and real files. */
const nativeModules: Plugin = {
  name: 'native-modules',
  setup: ({ onResolve, onLoad }) => {
    onResolve(
      { filter: /^(@op-engineering|@dr\.pogodin|react-native-zip)/ },
      ({ path: name }) => ({
        path: ['js', 'ts']
          .map(extension => path.resolve(`__mocks__/${name}.${extension}`))
          .find(fs.existsSync)
      })
    )
    onLoad({ filter: /node_modules.react-native.index\.js$/ }, () => ({
      contents: `export const Platform = { OS: 'ios' }`
    }))
    onLoad({ filter: /phonePlatform\.ts$/ }, () => ({
      contents: `export { nodeEnginePlatform as phonePlatform } from '/tests/nodeEnginePlatform'`
    }))
  }
}

const buildPhone = async (folder: string) => {
  ensureDebian('gcc', 'libc6-dev')
  execFileSync('gcc', [
    '-shared',
    '-fPIC',
    '-O',
    '-o',
    `${folder}/failingDisk.so`,
    'e2e/faults/failingDisk.c'
  ])
  await bundleEngine()
  await build({
    entryPoints: ['src/tests/faults/phoneProcess.ts'],
    outfile: `${folder}/phone.cjs`,
    bundle: true,
    platform: 'node',
    resolveExtensions: ['.native.ts', '.ts', '.tsx', '.js', '.json'],
    external: ['better-sqlite3'],
    plugins: [nativeModules],
    banner: {
      js: `globalThis.jest = { fn: call => call }
        globalThis.phoneState = { disk: process.env.FAULT_FOLDER, resources: new Set() }`
    }
  })
}

export const createPhoneRig = async (): Promise<Rig> => {
  const folder = fs.realpathSync(
    fs.mkdtempSync(path.join(os.tmpdir(), 'gismap-faults-'))
  )
  const [disk, control] = [`${folder}/disk`, `${folder}/control`]
  const writeControl = (...words: number[]) =>
    fs.writeFileSync(control, new Int32Array(words), { flag: 'r+' })
  fs.writeFileSync(control, new Int32Array(3))
  await buildPhone(folder)

  let child: ChildProcess | null = null
  let calls = 0

  const kill = async () => {
    const running = child
    if (!running) return
    running.kill('SIGKILL')
    await once(running, 'exit')
  }

  return {
    launch: async () => {
      child = fork(`${folder}/phone.cjs`, {
        execArgv: [],
        stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
        env: {
          ...process.env,
          LD_PRELOAD: `${folder}/failingDisk.so`,
          NODE_PATH: path.resolve('node_modules'),
          FAULT_FOLDER: disk,
          FAULT_CONTROL: control
        }
      })
      child.on('exit', () => (child = null))
    },
    call: (method, argument) =>
      new Promise((resolve, reject) => {
        const running = child
        if (!running) return reject(new Killed())
        const id = calls++
        const onExit = (code: number | null, signal: string | null) =>
          reject(
            signal === 'SIGKILL'
              ? new Killed()
              : new Error(`The app crashed: ${signal ?? code}`)
          )
        const onMessage = (answer: any) => {
          if (answer.id !== id) return
          running.off('exit', onExit).off('message', onMessage)
          if (answer.error) reject(new Error(answer.error))
          else resolve(answer.result)
        }
        // A failure to send is followed by the exit.
        running
          .on('exit', onExit)
          .on('message', onMessage)
          .send({ id, method, argument }, () => undefined)
      }),
    kill,
    spoilDisk: async (fault, nth) => writeControl(MODES[fault], nth, 0),
    mendDisk: async () => {
      const fired = fs.readFileSync(control).readInt32LE(8) !== 0
      writeControl(0, 0, 0)
      return fired
    },
    wipe: async () => {
      await kill()
      fs.rmSync(disk, { recursive: true, force: true })
    },
    dispose: async () => {
      await kill()
      fs.rmSync(folder, { recursive: true })
    }
  }
}
