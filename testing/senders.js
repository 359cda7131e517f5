import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/* Real receivers on this machine. `mode` is how each treats the next message: 'accept', 'fail' or 'hang'. */

/** `options` are smtp-server's. Any login is taken, and noted. */
export async function startMailServer(options) {
  const inbox = { mode: 'accept', mails: [], tries: 0, logins: [] };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    logger: false,
    allowInsecureAuth: true,
    ...options,
    onAuth({ username, password }, { secure }, done) {
      inbox.logins.push({ username, password, secure });
      done(null, { user: username });
    },
    async onData(stream, { envelope }, done) {
      const mail = await simpleParser(stream);
      inbox.tries += 1;
      if (inbox.mode === 'hang') return;
      if (inbox.mode === 'fail')
        return done(
          Object.assign(new Error(`Not now: ${mail.text}`), {
            responseCode: 451,
          }),
        );
      inbox.mails.push({
        ...mail,
        recipients: envelope.rcptTo.map(({ address }) => address),
      });
      done();
    },
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(inbox, {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Nearlend <town@example.com>',
    },
    to: (address) =>
      inbox.mails.filter(({ recipients }) => recipients.includes(address)),
    codeFor: (address) =>
      inbox
        .to(address)
        .at(-1)
        ?.text.match(/^\d{6}/)?.[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}

export async function startGateway() {
  const gateway = { mode: 'accept', calls: [] };
  const http = createServer(async (request, response) => {
    gateway.calls.push({ headers: request.headers, body: await text(request) });
    if (gateway.mode !== 'hang')
      response.writeHead(gateway.mode === 'fail' ? 500 : 204).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(gateway, {
    env: {
      SMS_WEBHOOK_URL: `http://127.0.0.1:${http.address().port}/sms`,
      SMS_WEBHOOK_SECRET: 'a sample secret',
    },
    close: () => http.close().closeAllConnections(),
  });
}
