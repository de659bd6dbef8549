import type { ReactElement } from 'react';

import { TextBox } from '@/src/components/form';
import { Button, Card, Notice, ScreenFrame } from '@/src/components/shared';
import { AppText, Column, IconDisc } from '@/src/design-system';
import { useSignInForm } from '@/src/hooks/useSignInForm';
import { words } from '@/src/i18n/words';

const wording = words.account.signIn;

export default function SignInScreen(): ReactElement {
  const form = useSignInForm();
  const { problems, secondsToResend, wasSent } = form;
  const sendLabel = wasSent ? wording.resend : wording.send;
  return (
    <ScreenFrame title={words.common.appName}>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Card>
          <Column gap="lg">
            <Column align="center" gap="sm">
              <IconDisc large name="heartbeat" />
              <AppText variant="title" role="heading">
                {wording.title}
              </AppText>
              <AppText color="secondary" align="center">
                {wording.help}
              </AppText>
            </Column>
            <TextBox
              label={wording.phone}
              value={form.phone}
              onChangeText={form.setPhone}
              error={problems.phone}
              keyboardType="phone-pad"
              autoComplete="tel"
            />
            <Button
              variant="secondary"
              label={secondsToResend > 0 ? wording.resendIn(secondsToResend) : sendLabel}
              disabled={secondsToResend > 0}
              busy={form.isSending}
              onPress={form.sendCode}
            />
            {wasSent && <Notice tone="success" text={wording.sent} />}
            <TextBox
              label={wording.code}
              value={form.code}
              onChangeText={form.setCode}
              error={problems.code}
              keyboardType="number-pad"
              autoComplete="one-time-code"
              onSubmitEditing={form.submit}
            />
            {problems.form ? <Notice tone="danger" text={problems.form} /> : null}
            <Button large label={wording.title} busy={form.isSubmitting} onPress={form.submit} />
          </Column>
        </Card>
      </Column>
    </ScreenFrame>
  );
}
