export type DiskFault = 'failedWrite' | 'fullDisk' | 'killInWrite'

/** The app was killed before it answered. */
export class Killed extends Error {}

/** One device, with one of the two storage adapters, that can be made to fail. */
export interface Rig {
  /** Starts the app's process on the disk as it is. */
  launch: () => Promise<void>
  /** Calls the workload. Rejects with `Killed`. */
  call: <Result>(method: string, argument?: unknown) => Promise<Result>
  kill: () => Promise<void>
  /** From the Nth write on. `dice` is a number from 0 to 1, for any further choice. */
  spoilDisk: (fault: DiskFault, nth: number, dice: number) => Promise<void>
  /** Whether the fault struck. Null where only a failed step can tell. */
  mendDisk: () => Promise<boolean | null>
  /** Opens a second tab. The function that it gives closes the first, and tells whether the second had waited. */
  openSecondTab?: () => Promise<() => Promise<boolean>>
  /** Kills the app and empties the disk. */
  wipe: () => Promise<void>
  dispose: () => Promise<void>
}
