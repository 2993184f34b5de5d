import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/ui/Button';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import type { SendErrorKind } from '../hooks/useLinkRequest';
import { SendErrorBanner } from './SendErrorBanner';
import { SignInIntroduction } from './SignInIntroduction';

const addressSchema = z.object({
  email: z.string().trim().toLowerCase().max(254).check(z.email()),
});

interface AddressFormProps {
  initialEmail: string;
  isSending: boolean;
  errorKind: SendErrorKind | null;
  onSubmit: (email: string) => void;
  onPressBack: () => void;
}

export function AddressForm({
  initialEmail,
  isSending,
  errorKind,
  onSubmit,
  onPressBack,
}: AddressFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: { email: initialEmail },
  });

  function submitForm() {
    if (!isSending) void handleSubmit(({ email }) => onSubmit(email))();
  }

  return (
    <ScreenFrame
      title={t('account.signIn.title')}
      onPressBack={onPressBack}
      footer={
        <>
          {errorKind && <SendErrorBanner errorKind={errorKind} onPressRetry={submitForm} />}
          <Button label={t('account.form.submit')} isLoading={isSending} onPress={submitForm} />
        </>
      }
    >
      <SignInIntroduction>
        <Controller
          control={control}
          name="email"
          render={({ field, fieldState }) => (
            <TextField
              label={t('account.form.email')}
              placeholder={t('account.form.placeholder')}
              error={fieldState.error && t('account.form.invalidEmail')}
              value={field.value}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              onSubmitEditing={submitForm}
            />
          )}
        />
        <Text variant="caption" color="textSecondary">
          {t('account.form.note')}
        </Text>
      </SignInIntroduction>
    </ScreenFrame>
  );
}
