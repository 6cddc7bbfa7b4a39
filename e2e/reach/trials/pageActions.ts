// Works the app from inside its page. WebDriver cannot: WebKit's automation sessions have no file system.

declare const REPORT_URL: string

/** Asks the test, which listens apart from the app's host. */
export const ask = async (question: string, detail = '') =>
  (await fetch(REPORT_URL + question, { method: 'POST', body: detail })).text()

export const until = async <Value>(
  what: string,
  look: () => Value | Promise<Value>
): Promise<NonNullable<Value>> => {
  for (const deadline = Date.now() + 45_000; Date.now() < deadline;) {
    const found = await look()
    if (found) return found
    await new Promise(resolve => setTimeout(resolve, 200))
  }
  throw new Error(`Never came: ${what}\n${document.body.innerText}`)
}

/** The topmost enabled element of that name. */
const find = (selector: string, name: string | RegExp) =>
  until(String(name), () =>
    [...document.querySelectorAll<HTMLElement>(selector)].findLast(element => {
      const text = element.getAttribute('aria-label') ?? element.innerText
      return (
        !element.closest('[aria-hidden=true], [aria-disabled=true]') &&
        (typeof name === 'string'
          ? text.split('\n')[0] === name
          : name.test(text))
      )
    })
  )

export const see = (text: RegExp) =>
  until(String(text), () => text.test(document.body.innerText))

export const press = async (...names: (string | RegExp)[]) => {
  for (const name of names) {
    ;(await find('button, [role=button], [role=radio]', name)).click()
    await new Promise(requestAnimationFrame)
  }
}

export const fill = async (name: string | RegExp, text: string) => {
  ;(await find('input, textarea', name)).focus()
  document.execCommand('selectAll')
  document.execCommand('insertText', false, text)
}

/** Answers the file picker that a button opens. */
export const pick = async (button: string, file: File) => {
  let isAnswered = false
  HTMLInputElement.prototype.click = function () {
    Object.defineProperty(this, 'files', { value: [file] })
    isAnswered = this.dispatchEvent(new Event('change'))
  }
  await press(button)
  await until('the file picker', () => isAnswered)
}

/** Gives the bytes of the file that a button downloads. */
export const download = async (button: string) => {
  let address = ''
  HTMLAnchorElement.prototype.click = function () {
    address = this.href
  }
  await press(button)
  const file = await fetch(await until('a download', () => address))
  return new Uint8Array(await file.arrayBuffer())
}

/** Waits until the real screen has many pixels of a colour. */
export const seeColor = (color: string) =>
  until(color, async () => Number(await ask('pixels', color)) > 500)

export const standAt = (longitude: number, latitude: number) => {
  const coords = { longitude, latitude, accuracy: 4, altitude: null }
  Object.defineProperty(navigator, 'geolocation', {
    value: {
      watchPosition: (onFix: (fix: object) => void) =>
        setInterval(() => onFix({ coords, timestamp: Date.now() }), 300),
      clearWatch: (id: number) => clearInterval(id)
    }
  })
}
