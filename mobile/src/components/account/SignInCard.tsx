import type { ReactElement } from 'react';

import { TextBox } from '@/src/components/form';
import { Button, Card, Notice } from '@/src/components/shared';
import { AppText, Column } from '@/src/design-system';
import { useSignInForm } from '@/src/hooks/useSignInForm';
import { words } from '@/src/i18n/words';

const wording = words.account.signIn;

/** Asks for her number, and then for the code that was sent to it. */
export function SignInCard(): ReactElement {
  const form = useSignInForm();
  const { problems, secondsToResend, awaitsCode } = form;
  const sending = { busy: form.isSending, onPress: form.sendCode };
  return (
    <Card>
      <Column gap="lg">
        <Column gap="xs">
          <AppText variant="title" role="heading">
            {wording.title}
          </AppText>
          <AppText color="secondary" aria-live="polite">
            {awaitsCode ? wording.sent : wording.help}
          </AppText>
        </Column>
        {form.hasExpired && !awaitsCode && <Notice tone="warning" text={wording.expired} />}
        <TextBox
          label={wording.phone}
          value={form.phone}
          onChangeText={form.setPhone}
          error={problems.phone}
          keyboardType="phone-pad"
          autoComplete="tel"
          onSubmitEditing={form.sendCode}
        />
        {awaitsCode && (
          <TextBox
            autoFocus
            label={wording.code}
            value={form.code}
            onChangeText={form.setCode}
            error={problems.code}
            keyboardType="number-pad"
            autoComplete="one-time-code"
            onSubmitEditing={form.submit}
          />
        )}
        {problems.form ? <Notice tone="danger" text={problems.form} /> : null}
        {awaitsCode ? (
          <Column gap="xs">
            <Button large label={wording.title} busy={form.isSubmitting} onPress={form.submit} />
            <Button
              {...sending}
              variant="plain"
              label={secondsToResend > 0 ? wording.resendIn(secondsToResend) : wording.resend}
              disabled={secondsToResend > 0}
            />
          </Column>
        ) : (
          <Button {...sending} large label={wording.send} />
        )}
      </Column>
    </Card>
  );
}
