import { discardStaged } from '/app/domain/importing/services/archives'
import type { PackedPart, PartRequest } from '/engine/jobs/types/stories'
import type { WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'
import type { NamedFile } from '/libs/files/types'
import { pageFiles } from '/libs/pageFiles'

export const MAX_PAGE_BYTES = 50e6

/** The staged files that one page is joined from, and the bytes that they add up to. */
export class PageParts {
  size = 0
  private readonly pieces: NamedFile[] = []
  private readonly staged: NamedFile[] = []

  get fits(): boolean {
    return this.size <= MAX_PAGE_BYTES
  }

  /** Marks a staged file to be deleted with the others. */
  own(path = stagingPath()): NamedFile {
    const file = { name: path, path }
    this.staged.push(file)
    return file
  }

  async addEmptyPage(): Promise<void> {
    const page = this.own()
    await pageFiles.copy('page', page.path)
    this.pieces.push(page)
    this.size += (await files.size(page.path)) ?? 0
  }

  async add(
    part: string,
    pack: (request: PartRequest) => Promise<PackedPart>
  ): Promise<void> {
    const { file, size } = await pack({
      part,
      room: MAX_PAGE_BYTES - this.size
    })
    if (file) this.pieces.push(this.own(file.path))
    this.size += size
  }

  addFile(part: string, file: NamedFile, options: WorkOptions): Promise<void> {
    return this.add(part, request =>
      engine.run('packFile', [file], request, options)
    )
  }

  async addBytes(
    part: string,
    bytes: Uint8Array,
    options: WorkOptions
  ): Promise<void> {
    const file = this.own()
    await files.write(file.path, bytes)
    await this.addFile(part, file, options)
  }

  /** Gives the page's path. */
  async join(options: WorkOptions): Promise<string> {
    const { path } = await engine.run('joinPage', this.pieces, {}, options)
    return this.own(path).path
  }

  discard(): Promise<void> {
    return discardStaged(this.staged)
  }
}
