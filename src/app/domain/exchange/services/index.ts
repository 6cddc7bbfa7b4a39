export { commitMerge, isStale } from './merging/commitMerge'
export { type LastMerge, readLastMerge } from './merging/lastMerge'
export { abandonMerge, prepareMerge } from './merging/prepareMerge'
export { undoMerge } from './merging/undoMerge'
export { listMilestones, type Milestone } from './packing/milestones'
export { discardPackage, readPackage } from './packing/readPackage'
export { listRelatives, restoreProject } from './packing/restoreProject'
export {
  type PackageContent,
  recordSent,
  writePackage,
  type WrittenPackage
} from './packing/writePackage'
export { largeFilesSize } from './packing/largeFiles'
