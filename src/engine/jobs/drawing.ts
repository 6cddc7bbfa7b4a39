import { cutOverview } from '/engine/tiles/cutOverview'

export const drawingJobs = { cutOverview }
