import type { Settings } from '/app/domain/settings/models/Settings'
import { settingsSlice } from '/redux/settingsSlice'
import { store } from '/redux/store'

export const readSettings = (): Settings => store.getState().settings

export const updateSettings = (changes: Partial<Settings>): void => {
  store.dispatch(settingsSlice.actions.changed(changes))
}
