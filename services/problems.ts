// Tells failures whose message was written for the user from those that were not.
export class ExplainedError extends Error {}

export const describeProblem = (error: unknown, otherwise = "That didn't work. Please try again.") =>
  error instanceof ExplainedError ? error.message : otherwise;
