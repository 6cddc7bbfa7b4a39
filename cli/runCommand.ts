import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { VERSION } from '/constants/version'
import { decoderFor } from '/engine/formats/codePages'
import { CRS_ERROR_KEYS, type ReadOptions } from '/engine/jobs/types/importing'
import { UserError } from '/errors/UserError'
import { resolveCrs } from '/geo/crs/resolve'
import { errorText, t } from '/locales/translate'

import { convert } from './convert'
import { startDesktop } from './desktop/startDesktop'
import { describeFile, infoLines } from './info'
import { inputFiles } from './inputFiles'

export interface CommandResult {
  exitCode: 0 | 1
  out: string[]
  errors: string[]
}

const OPTIONS = {
  json: { type: 'boolean' },
  layer: { type: 'string' },
  'source-crs': { type: 'string' },
  encoding: { type: 'string' },
  dates: { type: 'string' },
  'no-open': { type: 'boolean' },
  version: { type: 'boolean', short: 'v' },
  help: { type: 'boolean', short: 'h' }
} as const

const WORD_COUNTS = new Map([
  ['info', 2],
  ['convert', 3]
])

const readOptions = async (
  crs?: string,
  encoding?: string,
  dates?: string
): Promise<ReadOptions> => {
  if (encoding !== undefined && !decoderFor(encoding))
    throw new UserError('files.cli.badEncoding', { name: encoding })
  if (dates !== undefined && !/^(day|month)-first$/.test(dates))
    throw new UserError('files.cli.badDates')
  return {
    crs: crs === undefined ? undefined : await resolveCrs(crs),
    encoding,
    csv: { dayFirst: dates === undefined ? undefined : dates === 'day-first' }
  }
}

const succeeded = (out: string[], warnings: string[] = []): CommandResult => ({
  exitCode: 0,
  out,
  errors: warnings.map(message => t('files.cli.warning', { message }))
})

const run = async (args: string[], folder: string): Promise<CommandResult> => {
  const { values, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true
  })
  if (values.help) return succeeded([t('files.cli.usage')])
  if (values.version) return succeeded([VERSION])
  const [command = '', file, output] = positionals
  if (!WORD_COUNTS.has(command)) {
    const { 'no-open': staysClosed, ...others } = values
    if (Object.keys(others).length > 0) throw new UserError('files.cli.usage')
    return succeeded(await startDesktop(positionals, !staysClosed))
  }
  if (positionals.length !== WORD_COUNTS.get(command) || !file)
    throw new UserError('files.cli.usage')

  const options = await readOptions(
    values['source-crs'],
    values.encoding,
    values.dates
  )
  const input = {
    file,
    files: inputFiles(file, folder),
    options,
    layerName: values.layer,
    folder
  }
  if (output !== undefined) return succeeded([], await convert(input, output))
  const info = await describeFile(input)
  return values.json
    ? succeeded([JSON.stringify(info)])
    : succeeded(infoLines(info), info.warnings)
}

const reasonsFor = (error: unknown): string[] => {
  if (
    String((error as NodeJS.ErrnoException).code).startsWith('ERR_PARSE_ARGS')
  ) {
    return [(error as Error).message, t('files.cli.usage')]
  }
  const needsCrs =
    error instanceof UserError && CRS_ERROR_KEYS.includes(error.key)
  return [errorText(error), ...(needsCrs ? [t('files.cli.crsHint')] : [])]
}

export const runCommand = async (args: string[]): Promise<CommandResult> => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'gismap-'))
  try {
    return await run(args, folder)
  } catch (error) {
    return { exitCode: 1, out: [], errors: reasonsFor(error) }
  } finally {
    fs.rmSync(folder, { recursive: true, force: true })
  }
}
