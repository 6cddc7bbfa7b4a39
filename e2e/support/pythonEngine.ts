import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { ensurePython } from '../../scripts/system/python.mjs'
import { freePort } from './postgis'
import { startProgram } from './startProgram'

/** The real Python engine on a loopback port, open to the app under test. */
export const startPythonEngine = async ({
  origin = new URL(process.env.APP_URL!).origin,
  env = {}
}: { origin?: string; env?: Record<string, string> } = {}) => {
  const { python, env: activated } = ensurePython()
  const port = await freePort()
  const [url, user, password] = [`http://127.0.0.1:${port}`, 'ada', 'sésame']
  // A killed server cannot delete its own scratch folder.
  const TMPDIR = mkdtempSync(path.join(os.tmpdir(), 'gismap-python-'))
  const kill = await startProgram(
    python,
    ['-m', 'gismap_engine', '--port', String(port), '--origin', origin],
    {
      env: {
        ...activated,
        ...env,
        TMPDIR,
        GISMAP_USER: user,
        GISMAP_PASSWORD: password
      }
    },
    async () => (await fetch(`${url}/health`)).status === 401
  )
  const stop = async () => {
    await kill()
    rmSync(TMPDIR, { recursive: true, force: true })
  }
  return { url, user, password, stop }
}

export type PythonEngine = Awaited<ReturnType<typeof startPythonEngine>>
