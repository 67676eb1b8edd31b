import type { ComponentProps } from 'react';

interface Props extends ComponentProps<'input'> {
  label: string;
}

export function NumberField({ label, ...inputProps }: Props) {
  return (
    <label className="field">
      {label}
      <input type="number" required {...inputProps} />
    </label>
  );
}
