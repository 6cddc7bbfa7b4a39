/** Tile sets and many models have one file name, and are known by their folder. */
export const solidName = (fileName: string): string => {
  const names = fileName
    .split('/')
    .map(part => part.replace(/(.)(\.copc)?\.\w+$/i, '$1'))
  const telling = names.filter(name => !/^(tileset|scene|)$/i.test(name))
  return telling.at(-1) ?? names.at(-1) ?? fileName
}
