import type { Page } from '@playwright/test'

import {
  button,
  createProject,
  expect,
  openLayer,
  pickFiles,
  tap
} from '../support'

export const openTableOf = async (
  page: Page,
  name: string,
  file: Parameters<typeof pickFiles>[2],
  confirmation?: string
) => {
  await createProject(page)
  await tap(page, 'Add Data')
  await pickFiles(page, 'Choose files', file)
  if (confirmation) await tap(page, confirmation)
  await expect(page.getByText(/^Added/)).toBeVisible({ timeout: 180_000 })
  await openLayer(page, name, 'Attribute Table')
}

export const textbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true })

/** By attribute, which is many times quicker than by role among hundreds of cells. */
export const column = (page: Page, field: string) =>
  page.locator(`[role=cell] [aria-label^=${JSON.stringify(`${field}: `)}]`)

export const fieldMenu = async (page: Page, field: string, entry: string) => {
  await page.getByRole('columnheader').getByText(field, { exact: true }).tap()
  await tap(page, entry)
}

export const tableMenu = async (page: Page, entry: string) => {
  await tap(page, 'Table menu')
  await tap(page, entry)
}

export const choose = async (page: Page, label: string, option: string) => {
  await button(page, new RegExp(`^${label}\\b`))
    .last()
    .tap()
  await page.getByRole('radio').getByText(option, { exact: true }).last().tap()
}

export const filterBy = async (page: Page, expression: string) => {
  await tap(page, 'Filter')
  await textbox(page, 'Filter expression').fill(expression)
  await tap(page, 'Apply')
}

export const setCell = async (
  page: Page,
  field: string,
  row: number,
  text: string
) => {
  await column(page, field).nth(row).tap()
  await textbox(page, field).fill(text)
  await tap(page, 'Save')
  await expect(button(page, 'Save')).toBeHidden()
}

export const expectFigures = async (
  page: Page,
  figures: Record<string, string>
) => {
  for (const [label, text] of Object.entries(figures))
    await expect(
      page.getByLabel(`${label}: ${text}`, { exact: true })
    ).toBeVisible()
}
