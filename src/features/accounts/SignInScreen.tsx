import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeError, hasErrorCode, signIn } from '@/api';
import { Button, FieldError, Intro, Screen } from '@/design-system';

import { EmailField, emailSchema, PasswordField } from './credentialFields';
import { useSession } from './SessionProvider';

const formSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export function SignInScreen() {
  const { startSession } = useSession();
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async (body) => {
    try {
      await startSession((await signIn({ body })).data);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_credentials') || hasErrorCode(error, 'validation_failed')) {
        setError('password', { message: "That email and password don't match an account" });
      } else {
        setError('root', { message: describeError(error) });
      }
    }
  });

  function openPasswordReset() {
    router.push({ pathname: '/reset-password', params: { email: getValues('email') } });
  }

  return (
    <Screen
      footer={<Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <Intro title="Welcome back" description="Sign in to pick up your journal." />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        label="Password"
        control={control}
        name="password"
        onSubmitEditing={() => submitForm()}
      />
      <FieldError message={formState.errors.root?.message} />
      <Button variant="link" label="Forgot your password?" onPress={openPasswordReset} />
    </Screen>
  );
}
