export { storePhoto } from './photoFiles'
export { photoPath } from '/app/domain/storage/services/paths'
