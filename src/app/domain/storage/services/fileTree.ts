import { files } from '/libs/files'

/** Every file under a folder, by its path inside that folder. */
export const listFileTree = async (folder: string): Promise<string[]> => {
  const paths: string[] = []
  for (const { name, isFolder } of await files.list(folder)) {
    const inner = isFolder ? await listFileTree(`${folder}/${name}`) : null
    paths.push(...(inner?.map(path => `${name}/${path}`) ?? [name]))
  }
  return paths
}
