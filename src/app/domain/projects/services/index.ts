export { duplicateProject } from './duplicateProject'
export { listProjects, readProject, readProjectSummary } from './readProjects'
export {
  createProject,
  deleteProject,
  renameProject,
  updateProject
} from './writeProjects'
export { projectFolder } from '/app/domain/storage/services/paths'
export { prepareStorage } from '/app/domain/storage/services/prepareStorage'
export { projectDatabase } from '/app/domain/storage/services/projectFile'
