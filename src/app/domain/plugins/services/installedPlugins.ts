import type { Plugin, PluginCode } from '/app/domain/plugins/models/Plugin'
import { UserError } from '/errors/UserError'
import type { SqlValue } from '/libs/database/types'

import { assistedEditing } from './builtIn/assistedEditing'
import { naturalLanguage } from './builtIn/naturalLanguage'
import { pluginsDatabase } from './pluginsFile'
import { parsePlugin } from './readPlugin'

const BUILT_IN = [naturalLanguage, assistedEditing]

const write = async (sql: string, params: SqlValue[]): Promise<void> => {
  const db = await pluginsDatabase()
  await db.transaction(tx => tx.query(sql, params))
}

/** The built-in ones first. They are off until the user turns them on. */
export const listPlugins = async (): Promise<Plugin[]> => {
  const db = await pluginsDatabase()
  const rows = await db.query<{
    id: string
    source: string | null
    enabled: number
  }>('SELECT id, source, enabled FROM plugins ORDER BY rowid')
  const listed = (code: PluginCode, isBuiltIn: boolean): Plugin => ({
    ...code,
    isBuiltIn,
    enabled: rows.some(({ id, enabled }) => id === code.id && enabled === 1)
  })
  return [
    ...BUILT_IN.map(make => listed(make(), true)),
    ...rows.flatMap(({ source }) =>
      source === null ? [] : listed(parsePlugin(source), false)
    )
  ]
}

/** The plugin that installing this one would replace. A built-in one cannot be replaced. */
export const findReplaced = async ({
  id
}: PluginCode): Promise<Plugin | undefined> => {
  const replaced = (await listPlugins()).find(plugin => plugin.id === id)
  if (replaced?.isBuiltIn) throw new UserError('plugins.install.builtInId')
  return replaced
}

export const installPlugin = ({ id, source }: PluginCode): Promise<void> =>
  write('INSERT OR REPLACE INTO plugins VALUES (?, ?, 1)', [id, source])

export const enablePlugin = (id: string, enabled: boolean): Promise<void> =>
  write(
    'INSERT INTO plugins VALUES (?, NULL, ?) ON CONFLICT (id) DO UPDATE SET enabled = excluded.enabled',
    [id, Number(enabled)]
  )

export const removePlugin = (id: string): Promise<void> =>
  write('DELETE FROM plugins WHERE id = ?', [id])
