import { createHmac } from 'node:crypto';
import { Channel } from '@nearlend/rules/vocabulary';
import nodemailer from 'nodemailer';

export const PATIENCE_MS = 10_000;

function mailSender({ url, from }) {
  const { password, searchParams } = new URL(url);
  const transport = nodemailer.createTransport({
    url,
    // Otherwise the password would go in the clear to whatever offers no STARTTLS.
    requireTLS: Boolean(password) && searchParams.get('requireTLS') !== 'false',
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  // Given as text, an address with a comma in it would be read as a list.
  return ({ recipient, subject, body }) =>
    transport.sendMail({
      from,
      to: { name: '', address: recipient },
      subject,
      text: body,
    });
}

const webhookSender =
  ({ url, secret }) =>
  async ({ id, recipient, body: text }) => {
    const body = JSON.stringify({ to: recipient, text });
    const response = await fetch(url, {
      method: 'POST',
      body,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': id,
        'Nearlend-Signature': `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`,
      },
      redirect: 'error',
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    await response.body?.cancel();
    if (!response.ok)
      throw new Error(`The gateway answered ${response.status}`);
  };

/** For each channel that is set up, a function that sends one message or throws. */
export const sendersOf = ({ mail, sms }) => ({
  [Channel.EMAIL]: mail && mailSender(mail),
  [Channel.PHONE]: sms && webhookSender(sms),
});
