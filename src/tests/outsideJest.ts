import path from 'node:path'

/** Node's own `require`, from the project's root, for tools that Jest should not transform. */
export const requireOutsideJest = process
  .getBuiltinModule('node:module')
  .createRequire(path.join(__dirname, '../../package.json'))
