/** Thrown by a query that has done part of a long job. The store runs it again after whatever is waiting. */
export class ReadAgain extends Error {}
