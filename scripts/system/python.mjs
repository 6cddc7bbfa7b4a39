import path from 'node:path'

import { projectRoot } from './commands.mjs'
import { ensureConda } from './install.mjs'

export const pythonRoot = path.join(projectRoot, 'python')

/**
 * Installs `python/environment.yml` once. Gives its interpreter, and the variables that stand in for
 * activating it.
 */
export const ensurePython = () => {
  const folder = ensureConda('python', [
    '--file',
    path.join(pythonRoot, 'environment.yml')
  ])
  const bin = path.join(folder, 'bin')
  return {
    python: path.join(bin, 'python'),
    env: {
      ...process.env,
      PATH: `${bin}${path.delimiter}${process.env.PATH}`,
      PYTHONPATH: path.join(pythonRoot, 'engine'),
      PROJ_DATA: path.join(folder, 'share', 'proj'),
      PROJ_NETWORK: 'OFF',
      GDAL_DATA: path.join(folder, 'share', 'gdal')
    }
  }
}
