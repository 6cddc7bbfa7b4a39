export const PACKAGE_EXTENSION = '.gismap'
export const MANIFEST_NAME = 'gismap-package.json'
