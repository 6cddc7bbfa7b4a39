import { convertMbtiles } from '/engine/page/convertMbtiles'
import { joinPage, packFile } from '/engine/page/packFile'
import { packFeatures } from '/engine/page/packFeatures'

export const storyJobs = { packFeatures, packFile, convertMbtiles, joinPage }
