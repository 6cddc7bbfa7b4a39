import AsyncStorage from '@react-native-async-storage/async-storage'
import { configureStore } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'
import { persistCombineReducers, persistStore } from 'redux-persist'

import { projectsSlice } from '/redux/projectsSlice'
import { settingsSlice } from '/redux/settingsSlice'

export const store = configureStore({
  // Stored values are merged over the defaults, so a new setting needs no migration.
  reducer: persistCombineReducers(
    { key: 'gismap', storage: AsyncStorage, timeout: 0 },
    { settings: settingsSlice.reducer, projects: projectsSlice.reducer }
  ),
  middleware: defaults => defaults({ serializableCheck: false })
})

export const persistor = persistStore(store)

export const useStored =
  useSelector.withTypes<ReturnType<typeof store.getState>>()
