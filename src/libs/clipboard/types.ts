export interface TextClipboard {
  copy: (text: string) => Promise<void>
}
