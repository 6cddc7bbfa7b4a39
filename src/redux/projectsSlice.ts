import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { ProjectSummary } from '/app/domain/projects/models/Project'

/** Only a copy, for a quick start: the project folders are the truth. Null until first read. */
const initialState: { list: ProjectSummary[] | null } = { list: null }

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    listed: (_, { payload }: PayloadAction<ProjectSummary[]>) => ({
      list: payload
    })
  }
})
