import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import {
  DEFAULT_SETTINGS,
  type Settings
} from '/app/domain/settings/models/Settings'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    changed: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload
    })
  }
})
