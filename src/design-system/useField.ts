import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

export interface Field<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

/** Returns a react-hook-form field as the props that the form controls take. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): Field<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}
