export const storyJobs = {}
