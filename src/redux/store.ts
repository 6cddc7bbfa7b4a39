import AsyncStorage from '@react-native-async-storage/async-storage'
import { configureStore } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'
import { persistReducer, persistStore } from 'redux-persist'

import { projectsSlice } from '/redux/projectsSlice'
import { settingsSlice } from '/redux/settingsSlice'

// Stored values are laid over the defaults, so a new setting needs no migration.
const kept = { storage: AsyncStorage, timeout: 0 }

export const store = configureStore({
  reducer: {
    settings: persistReducer(
      { key: 'settings', ...kept },
      settingsSlice.reducer
    ),
    projects: persistReducer(
      { key: 'projects', ...kept },
      projectsSlice.reducer
    )
  },
  middleware: defaults => defaults({ serializableCheck: false })
})

export const persistor = persistStore(store)

export const useStored =
  useSelector.withTypes<ReturnType<typeof store.getState>>()
