import { stagingPath } from '/libs/files/stagingPath'
import type { NamedFile } from '/libs/files/types'
import { registerFile } from '/libs/files/webFiles'

export const chooseBrowserFiles = (
  attributes: Partial<
    Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>
  > & {
    capture?: 'environment'
  }
): Promise<File[]> =>
  new Promise(resolve => {
    const input = document.createElement('input')
    Object.assign(input, { type: 'file', hidden: true }, attributes)
    const finish = (): void => {
      resolve([...(input.files ?? [])])
      input.remove()
    }
    input.addEventListener('change', finish)
    input.addEventListener('cancel', finish)
    // Safari sends no events to an input that is outside the page.
    document.body.append(input)
    input.click()
  })

export const stageBrowserFiles = (chosen: File[]): NamedFile[] =>
  chosen.map(file => {
    const path = stagingPath(file.name)
    registerFile(path, file)
    return { name: file.webkitRelativePath || file.name, path }
  })
