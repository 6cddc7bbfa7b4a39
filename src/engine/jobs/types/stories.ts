export type StoryJobs = Record<never, never>
