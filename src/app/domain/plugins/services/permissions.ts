import type { Manifest, Permission } from '/app/domain/plugins/models/Plugin'
import { UserError } from '/errors/UserError'

export const mayUse = (plugin: Manifest, permission: Permission): boolean =>
  plugin.permissions.includes(permission)

export const checkPermission = (
  plugin: Manifest,
  permission: Permission
): void => {
  if (!mayUse(plugin, permission))
    throw new UserError('plugins.stopped.permission', { permission })
}
