import type { Context } from './context';
import { describeError, Refusal } from './errors';

/** Posts JSON to one of the operator's gateways, and gives the text of a 2xx reply. `gateway` names it in errors. */
export async function callWebhook(context: Context, gateway: string, url: string, body: object): Promise<string> {
  const { webhookTimeoutMs } = context.settings;
  const signal = AbortSignal.timeout(webhookTimeoutMs);
  let problem: string;
  let cause: string | undefined;
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'manual',
      signal,
    });
    const text = await response.text();
    if (response.ok) return text;
    problem = `answered ${response.status}`;
  } catch (error) {
    problem = signal.aborted ? `didn't answer within ${webhookTimeoutMs / 1000} s` : "couldn't be reached";
    cause = describeError(error);
  }
  context.log.error({ gateway, problem, cause }, 'a webhook failed');
  throw new Refusal('gateway_failed', `The ${gateway} ${problem}. Try again shortly.`);
}
