import { existsSync } from 'node:fs'
import path from 'node:path'

/** Public sample files, which are not in the repository. */
export const SAMPLES = path.resolve(__dirname, '../../../shared/samples')
export const hasSamples = existsSync(SAMPLES)
