import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeError, hasErrorCode, signUp } from '@/api';
import { Button, FieldError, Intro, Screen } from '@/design-system';

import {
  EMAIL_ERROR,
  EmailField,
  emailSchema,
  newPasswordSchema,
  PasswordField,
} from './credentialFields';
import { useSession } from './SessionProvider';

const formSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen() {
  const { startSession } = useSession();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async (body) => {
    try {
      await startSession((await signUp({ body })).data);
    } catch (error) {
      if (hasErrorCode(error, 'email_taken')) {
        setError('email', { message: 'This email already has an account. Sign in instead.' });
      } else if (hasErrorCode(error, 'validation_failed')) {
        setError('email', { message: EMAIL_ERROR });
      } else {
        setError('root', { message: describeError(error) });
      }
    }
  });

  const footer = (
    <>
      <Button label="Create account" isLoading={formState.isSubmitting} onPress={submitForm} />
      <Button
        variant="text"
        label="I already have an account"
        onPress={() => router.replace('/sign-in')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Intro
        title="Create your account"
        description="It keeps your journal safe and in step across your phones."
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        isNew
        label="Password"
        control={control}
        name="password"
        onSubmitEditing={() => submitForm()}
      />
      <FieldError message={formState.errors.root?.message} />
    </Screen>
  );
}
