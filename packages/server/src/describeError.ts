import { ZodError } from 'zod';

/** Describes `error` in one line, for the command line. */
export function describeError(error: unknown): string {
  // A refused connection to a host with several addresses has no own message.
  if (error instanceof AggregateError)
    return error.errors.map(describeError).join('; ');
  if (error instanceof ZodError)
    return error.issues.map(issue => issue.message).join('; ');
  return error instanceof Error ? error.message : String(error);
}
