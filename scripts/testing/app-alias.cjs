const { resolve } = require('node:path')

// dependency-cruiser misreads the `paths` of a tsconfig.json in a subfolder, so it is told of `@/` in webpack's terms.
module.exports = { resolve: { alias: { '@': resolve('apps/app/src') } } }
