export type PluginJobs = Record<never, never>
