import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { ensurePython, pythonRoot } from '../../scripts/system/python.mjs'

/** Keeps the server on loopback, and from looking for news, updates or extensions. */
const SETTINGS = [
  '--ip=127.0.0.1',
  '--port=0',
  '--no-browser',
  '--allow-root',
  '--LabApp.news_url=None',
  '--LabApp.check_for_updates_class=jupyterlab.NeverCheckForUpdate',
  '--LabApp.extension_manager=readonly'
]

/** Installs the package as pip does, and serves a folder that holds only the example. */
export const startJupyterLab = async () => {
  const { python, env } = ensurePython()
  const home = mkdtempSync(path.join(os.tmpdir(), 'gismap-jupyter-'))
  const [source, installed, work] = ['source', 'installed', 'work'].map(name =>
    path.join(home, name)
  )
  execFileSync('npm', ['run', '--silent', 'build:notebook'])
  cpSync(path.join(pythonRoot, 'notebook'), source, { recursive: true })
  cpSync(path.join(source, 'example.ipynb'), path.join(work, 'example.ipynb'))
  const install = '-m pip install --no-index --no-deps --no-build-isolation'
  execFileSync(python, [...install.split(' '), '--target', installed, source], {
    stdio: 'pipe'
  })

  // Its question about news would cover the map.
  const settings = path.join(
    home,
    '.jupyter/lab/user-settings/@jupyterlab/apputils-extension'
  )
  mkdirSync(settings, { recursive: true })
  writeFileSync(
    path.join(settings, 'notification.jupyterlab-settings'),
    '{"fetchNews": "false"}'
  )

  const server = spawn(python, ['-m', 'jupyterlab', ...SETTINGS], {
    cwd: work,
    env: { ...env, HOME: home, PYTHONPATH: installed }
  })
  const exited = once(server, 'exit')
  const address = await new Promise<URL>((resolve, reject) => {
    let log = ''
    server.stderr.on('data', text => {
      log += text
      const found = /http:\/\/127\.0\.0\.1:[1-9]\d*\/lab\?token=\w+\s/.exec(log)
      if (found) resolve(new URL(found[0]))
    })
    void exited.then(() => reject(new Error(log)))
  })

  return {
    origin: address.origin,
    exampleUrl: `${address.origin}/lab/tree/example.ipynb${address.search}`,
    folder: work,
    stop: async () => {
      server.kill()
      await exited
      rmSync(home, { recursive: true, force: true })
    }
  }
}
