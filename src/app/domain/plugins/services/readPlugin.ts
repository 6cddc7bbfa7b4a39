import type { z } from 'zod'

import {
  manifestSchema,
  type PluginCode
} from '/app/domain/plugins/models/Plugin'
import { UserError } from '/errors/UserError'
import { parseJson } from '/geo/files/parseJson'
import { utf8Text } from '/geo/files/utf8Text'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'

const LARGEST_FILE_MB = 1
const MANIFEST = /^\s*\/\*\s*gismap-plugin\b([^]*?)\*\//

/** Such as `commands.0.title: Too big`. */
export const firstIssue = ({ issues: [issue] }: z.ZodError): string =>
  [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ')

/** The manifest is the file's opening comment, so none of the plugin runs to read it. */
export const parsePlugin = (source: string): PluginCode => {
  const comment = MANIFEST.exec(source)?.[1]
  if (comment === undefined) throw new UserError('plugins.install.noManifest')
  const json = parseJson(comment)
  if (!json) throw new UserError('plugins.install.notJson')
  const { data, error } = manifestSchema.safeParse(json)
  if (error)
    throw new UserError('plugins.install.badManifest', {
      reason: firstIssue(error)
    })
  return { ...data, source }
}

/** Takes a picked file, and deletes its copy. */
export const readPluginFile = async ({
  path
}: NamedFile): Promise<PluginCode> => {
  try {
    if (((await files.size(path)) ?? 0) > LARGEST_FILE_MB * 1e6)
      throw new UserError('plugins.install.tooLarge', {
        limit: LARGEST_FILE_MB
      })
    return parsePlugin(utf8Text(await files.read(path)))
  } finally {
    await files.remove(path)
  }
}
