// Its gestures run on the native worklet runtime.
exports.ResumableZoom = ({ children }) => children
