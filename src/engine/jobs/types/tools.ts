export type ToolJobs = Record<never, never>
