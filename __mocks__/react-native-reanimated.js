// It runs on a native thread of its own. The gesture handler works without it.
module.exports = {}
