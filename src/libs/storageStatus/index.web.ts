export { storageStatus } from './ownership'
