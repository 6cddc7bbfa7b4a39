/** What the user corrected in the preview. What is left out is guessed. */
export interface CsvOptions {
  delimiter?: string
}

export interface CsvPreview {
  options: CsvOptions
}
