import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface TestMailServer {
  /** SMTP_URL and MAIL_FROM. */
  settings: Record<string, string>;
  messages: { to: string; text: string }[];
  lastCodeFor(email: string): string;
  close(): Promise<void>;
}

/** A real SMTP server on loopback. It refuses addresses that start with "refused". */
export async function startMailServer(): Promise<TestMailServer> {
  const messages: TestMailServer['messages'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('refused') ? new Error(`No mailbox <${address}>`) : undefined),
    onData(stream, { envelope }, done) {
      void text(stream).then((message) => {
        messages.push({ to: envelope.rcptTo[0]?.address ?? '', text: message });
        done();
      });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    settings: {
      SMTP_URL: `smtp://app:p%40ss@127.0.0.1:${port}`,
      MAIL_FROM: 'Coach <hello@example.com>',
    },
    messages,
    lastCodeFor: (email) =>
      /code is (\d{6})/.exec(messages.findLast(({ to }) => to === email)?.text ?? '')?.[1] ?? '',
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
