export const percentDecoded = (text: string): string => {
  try {
    return decodeURIComponent(text)
  } catch {
    // Exporters and people often write a name such as `50%.png` as it is.
    return text
  }
}
