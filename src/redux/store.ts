import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { configureStore, type Reducer } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'
import { persistReducer, persistStore } from 'redux-persist'

import { projectsSlice } from '/redux/projectsSlice'
import { settingsSlice } from '/redux/settingsSlice'

// Not the default storage: in the browser that is localStorage, which loses its last writes in a crash.
const storage = createAsyncStorage('gismap')

// Stored values are laid over the defaults, so a new setting needs no migration.
const kept = <State>(slice: {
  name: string
  reducer: Reducer<State>
}): Reducer<State> =>
  persistReducer(
    { key: slice.name, storage, timeout: 0 },
    slice.reducer
  ) as Reducer<State>

const reducer = {
  settings: kept(settingsSlice),
  projects: kept(projectsSlice)
}

export const store = configureStore({
  reducer,
  middleware: defaults => defaults({ serializableCheck: false })
})

export const persistor = persistStore(store)

export const useStored =
  useSelector.withTypes<ReturnType<typeof store.getState>>()
