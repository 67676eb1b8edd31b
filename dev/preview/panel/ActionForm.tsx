import { type ReactNode, useState } from 'react';

interface Props {
  submitLabel: string;
  onSubmit(values: FormData): Promise<void>;
  children: ReactNode;
}

/** One row of fields with its button. The browser validates the fields. */
export function ActionForm({ submitLabel, onSubmit, children }: Props) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        setErrorMessage(null);
        onSubmit(new FormData(event.currentTarget)).catch((error: Error) =>
          setErrorMessage(error.message),
        );
      }}
    >
      {children}
      <button type="submit">{submitLabel}</button>
      {errorMessage && <p role="alert">Not saved: {errorMessage}</p>}
    </form>
  );
}
