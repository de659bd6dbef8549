import { LIMITS, readDigits } from '@home-nursing/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { requestCode, signInWithCode } from '@/src/services/account';
import { refusalOf, RequestFailure } from '@/src/services/requestFailure';
import { readSetting } from '@/src/services/settings';

const wording = words.account.signIn;
const CODE_SHAPE = new RegExp(`^\\d{${LIMITS.codeDigits}}$`);

interface SignInForm {
  hasExpired: boolean;
  phone: string;
  setPhone: (phone: string) => void;
  code: string;
  setCode: (code: string) => void;
  sendCode: () => void;
  isSending: boolean;
  /** A code has gone to this number, so its field is shown. */
  awaitsCode: boolean;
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

/**
 * Gives the seconds until she may ask again. A second request within the minute is refused, as after a restart or a
 * lost reply, but the first code is on its way and still works.
 */
async function askForCode(phone: string): Promise<number> {
  try {
    await requestCode(phone);
    return LIMITS.codeResendSeconds;
  } catch (error) {
    const seconds = error instanceof RequestFailure ? error.reply?.retryAfterSeconds : undefined;
    if (seconds === undefined || seconds > LIMITS.codeResendSeconds) throw error;
    return seconds;
  }
}

export function useSignInForm(): SignInForm {
  const [phone, setPhone] = useState('');
  const [code, setCode] = useState('');
  const [awaitsCode, setAwaitsCode] = useState(false);
  const [problems, setProblems] = useState<SignInForm['problems']>({});
  const [secondsToResend, startCountdown] = useCountdown();
  const [hasExpired, setExpired] = useState(false);
  useEffect(() => {
    // Signing out erases the number, so one that is still here belongs to a session that the server ended.
    void readSetting('lastAccount').then((last) => {
      if (!last?.phone) return;
      setExpired(true);
      setPhone((typed) => typed || last.phone);
    });
  }, []);

  const reporting = { onMutate: () => setProblems({}), onError: (error: unknown) => setProblems(problemsOf(error)) };
  const sending = useMutation({ ...reporting, mutationFn: () => askForCode(phone) });
  const signingIn = useMutation({ ...reporting, mutationFn: () => signInWithCode(phone, code) });
  function awaitCode(secondsToWait: number): void {
    setAwaitsCode(true);
    startCountdown(secondsToWait);
  }

  return {
    hasExpired,
    phone,
    setPhone: (typed) => {
      setPhone(typed);
      // A corrected number needn't wait for the mistyped one's countdown.
      startCountdown(0);
      setAwaitsCode(false);
      setCode('');
      setProblems({});
      sending.reset();
    },
    code,
    setCode,
    sendCode: () => {
      if (!phone.trim()) setProblems({ phone: wording.badPhone });
      else if (!sending.isPending && secondsToResend === 0) sending.mutate(undefined, { onSuccess: awaitCode });
    },
    isSending: sending.isPending,
    awaitsCode,
    secondsToResend,
    submit: () => {
      if (!CODE_SHAPE.test(readDigits(code))) setProblems({ code: wording.badCode(LIMITS.codeDigits) });
      else if (!signingIn.isPending) signingIn.mutate();
    },
    isSubmitting: signingIn.isPending,
    problems,
  };
}
