const { createTransformer } = require('babel-jest').default

/** Jest cannot run `import()`, which lazy screens use, so it becomes a `require`. */
const requireForImport = ({ template }) => ({
  visitor: {
    CallExpression: call => {
      if (call.node.callee.type === 'Import')
        call.replaceWith(
          template.expression
            .ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`
        )
    }
  }
})

module.exports = createTransformer({ plugins: [requireForImport] })
