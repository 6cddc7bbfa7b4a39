import { convertMbtiles } from '/engine/page/convertMbtiles'
import { packFeatures } from '/engine/page/packFeatures'
import { joinPage, packFile } from '/engine/page/packFile'

export const storyJobs = { packFeatures, packFile, convertMbtiles, joinPage }
