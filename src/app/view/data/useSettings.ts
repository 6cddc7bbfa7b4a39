import type { Settings } from '/app/domain/settings/models/Settings'
import { useStored } from '/redux/store'

export const useSettings = (): Settings => useStored(state => state.settings)
