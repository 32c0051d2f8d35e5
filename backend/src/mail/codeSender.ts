import nodemailer from 'nodemailer';
import { SIGN_IN_CODE_MINUTES, type CodeReply } from '#domain';
import type { Config } from '../config';

const PRODUCT_NAME = 'Home Workout Meal Plan';
// Well inside the app's own 15 s, so that the member hears why no code came.
const SMTP_TIMEOUT_MS = 10_000;

export interface CodeSender {
  delivery: CodeReply['delivery'];
  send(email: string, code: string): Promise<void>;
  /** Connects and signs in to the mail server, sending nothing. */
  check(): Promise<unknown>;
}

function emailSender({ url, from }: NonNullable<Config['mail']>): CodeSender {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    delivery: 'email',
    check: () => transport.verify(),
    async send(email, code) {
      await transport.sendMail({
        from,
        to: email,
        subject: `${code} is your ${PRODUCT_NAME} sign-in code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join('\n\n'),
      });
    },
  };
}

export function createCodeSender(mail: Config['mail'], print: (line: string) => void): CodeSender {
  if (mail) return emailSender(mail);
  return {
    delivery: 'terminal',
    check: async () => undefined,
    send: async (email, code) => print(`Sign-in code for ${email}: ${code}`),
  };
}
