import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { zSignUpInput } from '@/api';
import { FormTextField, type FormTextFieldProps, IconButton } from '@/design-system';

const { minLength, maxLength } = zSignUpInput.shape.password;

export const EMAIL_ERROR = 'Enter an email address, like name@example.com';
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/, error: EMAIL_ERROR }));

export const newPasswordSchema = z
  .string()
  .min(Number(minLength), `Use at least ${minLength} characters`)
  .max(Number(maxLength), `Use at most ${maxLength} characters`);

type FieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'>;

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <FormTextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FormTextFieldProps<Values> & { isNew?: boolean }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? `At least ${minLength} characters` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          size="medium"
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
