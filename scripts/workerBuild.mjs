/** How Vite bundles workers, for the browser and for the phone's engine page. */
export const workerBuild = {
  format: 'es',
  rolldownOptions: {
    checks: { pluginTimings: false },
    // V8 folds constants into the readers' loops only if they do not become `var`.
    output: { topLevelVar: false }
  }
}
