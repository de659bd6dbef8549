import { LIMITS, readDigits } from '@home-nursing/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { requestCode, signInWithCode } from '@/src/services/account';
import { refusalOf } from '@/src/services/requestFailure';
import { readSetting } from '@/src/services/settings';

const wording = words.account.signIn;
const CODE_SHAPE = new RegExp(`^\\d{${LIMITS.codeDigits}}$`);

interface SignInForm {
  phone: string;
  setPhone: (phone: string) => void;
  code: string;
  setCode: (code: string) => void;
  sendCode: () => void;
  isSending: boolean;
  wasSent: boolean;
  secondsToResend: number;
  submit: () => void;
  isSubmitting: boolean;
  problems: { phone?: string; code?: string; form?: string };
}

/** Counts by the clock, since timers stop while she is away reading the text message. */
function useCountdown(): [secondsLeft: number, start: (seconds: number) => void] {
  const [{ endsAt, now }, setClock] = useState({ endsAt: 0, now: 0 });
  useEffect(() => {
    if (now >= endsAt) return;
    const timer = setTimeout(() => setClock({ endsAt, now: Date.now() }), 1000);
    return () => clearTimeout(timer);
  }, [endsAt, now]);
  return [
    Math.max(0, Math.ceil((endsAt - now) / 1000)),
    (seconds) => {
      const startedAt = Date.now();
      setClock({ endsAt: startedAt + seconds * 1000, now: startedAt });
    },
  ];
}

function problemsOf(error: unknown): SignInForm['problems'] {
  const refusal = refusalOf(error)?.code;
  if (refusal === 'invalid') return { phone: wording.badPhone };
  return refusal === 'wrong_code' ? { code: wording.wrongCode } : { form: describeFailure(error) };
}

export function useSignInForm(): SignInForm {
  const [phone, setPhone] = useState('');
  const [code, setCode] = useState('');
  const [problems, setProblems] = useState<SignInForm['problems']>({});
  const [secondsToResend, startCountdown] = useCountdown();
  useEffect(() => {
    void readSetting('lastAccount').then((last) => last && setPhone((typed) => typed || last.phone));
  }, []);

  const reporting = { onMutate: () => setProblems({}), onError: (error: unknown) => setProblems(problemsOf(error)) };
  const sending = useMutation({
    ...reporting,
    mutationFn: () => requestCode(phone),
    onSuccess: () => startCountdown(LIMITS.codeResendSeconds),
  });
  const signingIn = useMutation({
    ...reporting,
    mutationFn: async () => {
      const nurse = await signInWithCode(phone, code);
      if (!nurse.name) router.push('/profile');
    },
  });

  return {
    phone,
    setPhone: (typed) => {
      setPhone(typed);
      // A corrected number needn't wait for the mistyped one's countdown.
      startCountdown(0);
      sending.reset();
    },
    code,
    setCode,
    sendCode: () => sending.mutate(),
    isSending: sending.isPending,
    wasSent: sending.isSuccess,
    secondsToResend,
    submit: () => {
      if (!CODE_SHAPE.test(readDigits(code))) setProblems({ code: wording.badCode(LIMITS.codeDigits) });
      else if (!signingIn.isPending) signingIn.mutate();
    },
    isSubmitting: signingIn.isPending,
    problems,
  };
}
