/** Thrown by a reader that has learnt something which changes the features it already gave. */
export class ReadAgain extends Error {}
