import type { Plugin } from '/app/domain/plugins/models/Plugin'
import {
  enablePlugin,
  findReplaced,
  installPlugin,
  removePlugin
} from '/app/domain/plugins/services/installedPlugins'
import { readPluginFile } from '/app/domain/plugins/services/readPlugin'
import { useTask } from '/app/view/data'
import { filePicker } from '/libs/filePicker'
import { errorText, t } from '/locales/translate'
import { ask, confirm } from '/ui/Dialog/prompts'
import { toast, toastError } from '/ui/Toast'

import { InstallDialog } from './InstallDialog'
import { refreshPlugins, usePluginList } from './queries'

interface Plugins {
  plugins: Plugin[] | undefined
  error: string | null
  install: () => void
  enable: (plugin: Plugin, enabled: boolean) => void
  remove: (plugin: Plugin) => void
}

const installFromFile = async (): Promise<void> => {
  const [file] = await filePicker.pick({ multiple: false })
  if (!file) return
  const plugin = await readPluginFile(file)
  const replaced = await findReplaced(plugin)
  const isAgreed = await ask<boolean>(onAnswer => (
    <InstallDialog {...{ plugin, replaced, onAnswer }} />
  ))
  if (!isAgreed) return
  await installPlugin(plugin)
  await refreshPlugins()
  toast(t('plugins.install.done', { name: plugin.name }))
}

const removeIfAgreed = async ({ id, name }: Plugin): Promise<void> => {
  const isAgreed = await confirm({
    title: t('plugins.removeTitle', { name }),
    message: t('plugins.removeMessage'),
    action: t('common.remove'),
    danger: true
  })
  if (isAgreed) await removePlugin(id)
}

export const usePlugins = (): Plugins => {
  const list = usePluginList()
  const installing = useTask()

  return {
    plugins: list.data,
    error: list.error ? errorText(list.error) : installing.error,
    install: () => void installing.run(installFromFile),
    enable: ({ id }, enabled) =>
      void enablePlugin(id, enabled).then(refreshPlugins, toastError),
    remove: plugin =>
      void removeIfAgreed(plugin).then(refreshPlugins, toastError)
  }
}
