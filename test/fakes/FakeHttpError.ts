export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string = code,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createNameTakenError(subject: 'tag' | 'template') {
  const message = `Another ${subject} already has this name`;
  return new FakeHttpError(409, 'nameTaken', message, { name: message });
}
