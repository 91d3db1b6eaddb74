import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { confirmPasswordReset, describeError, hasErrorCode, requestPasswordReset } from '@/api';
import {
  Button,
  FieldError,
  FormTextField,
  navigateBack,
  showToast,
  StepScreen,
} from '@/design-system';

import {
  EMAIL_ERROR,
  EmailField,
  emailSchema,
  newPasswordSchema,
  PasswordField,
} from './credentialFields';
import { useSession } from './SessionProvider';

const emailFormSchema = z.object({ email: emailSchema });

const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\D/g, ''))
    .length(6, 'Enter the 6 digits from the email'),
  password: newPasswordSchema,
});

function EmailStep({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent(email: string): void;
}) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(async (body) => {
    try {
      await requestPasswordReset({ body });
      onSent(body.email);
    } catch (error) {
      const isInvalid = hasErrorCode(error, 'validation_failed');
      setError('email', { message: isInvalid ? EMAIL_ERROR : describeError(error) });
    }
  });

  return (
    <StepScreen
      stepIndex={0}
      stepCount={2}
      title="Reset your password"
      description="We'll email you a 6-digit code."
      onBack={navigateBack}
      footer={<Button label="Send code" isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <EmailField control={control} name="email" onSubmitEditing={() => submitForm()} />
    </StepScreen>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const { startSession } = useSession();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '', password: '' },
  });
  const resend = useMutation({
    mutationFn: () => requestPasswordReset({ body: { email } }),
    onSuccess: () => showToast('A new code is on its way'),
  });

  const submitForm = handleSubmit(async (values) => {
    try {
      await startSession((await confirmPasswordReset({ body: { email, ...values } })).data);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_reset_code')) {
        setError('code', { message: 'That code is wrong or has expired' });
      } else {
        setError('root', { message: describeError(error) });
      }
    }
  });

  return (
    <StepScreen
      stepIndex={1}
      stepCount={2}
      title="Check your email"
      description={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      onBack={onBack}
      footer={
        <Button label="Set new password" isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        label="New password"
        control={control}
        name="password"
        onSubmitEditing={() => submitForm()}
      />
      <FieldError message={formState.errors.root?.message} />
      <Button
        variant="link"
        label="Send a new code"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </StepScreen>
  );
}

export function ResetPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const [request, setRequest] = useState({ email: params.email ?? '', isSent: false });
  if (request.isSent) {
    return (
      <CodeStep email={request.email} onBack={() => setRequest({ ...request, isSent: false })} />
    );
  }
  return (
    <EmailStep
      initialEmail={request.email}
      onSent={(email) => setRequest({ email, isSent: true })}
    />
  );
}
