/* global importScripts */

// Runs the script whose address is its first message.
addEventListener('message', ({ data }) => importScripts(data), { once: true })
