import {
  Controller,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@app/components/TextField';

type Props<Values extends FieldValues, Output> = TextFieldProps &
  Pick<
    UseControllerProps<Values, FieldPath<Values>, Output>,
    'control' | 'name'
  >;

/** A `TextField` bound to one string of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({
        field: { ref, value, onChange, onBlur },
        fieldState,
        formState,
      }) => (
        <TextField
          {...fieldProps}
          ref={ref}
          value={value}
          onChangeText={text => {
            onChange(text);
            fieldProps.onChangeText?.(text);
          }}
          onBlur={onBlur}
          submitCount={formState.submitCount}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
