import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

interface PhoneState {
  disk?: string
  resources: Set<() => unknown>
}

// Kept outside the module registry, which a restart of the app empties.
const holder = globalThis as { phoneState?: PhoneState }
const state = (holder.phoneState ??= { resources: new Set() })

const powerOff = async (): Promise<void> => {
  const resources = [...state.resources]
  state.resources.clear()
  for (const release of resources) await release()
}

/** The phone that one test file runs on: its disk, and what the native modules hold open. */
export const phone = {
  folder: (name: string): string => {
    state.disk ??= mkdtempSync(path.join(tmpdir(), 'gis-phone-'))
    const folder = path.join(state.disk, name)
    mkdirSync(folder, { recursive: true })
    return folder
  },
  onPowerOff: (release: () => unknown): (() => void) => {
    state.resources.add(release)
    return () => void state.resources.delete(release)
  },
  powerOff,
  discard: async (): Promise<void> => {
    await powerOff()
    if (state.disk) rmSync(state.disk, { recursive: true, force: true })
  }
}
