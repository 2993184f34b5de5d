/** A fault in the arguments or the input file, with a message for the operator. */
export class ImportError extends Error {}
