export type SceneJobs = Record<never, never>
