import type { MailMessage } from '../mailer.js';

export function createCodeMail(to: string, code: string, lifetimeMinutes: number): MailMessage {
  const instructions = `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`;
  const disclaimer = "If you didn't ask for a code, you can ignore this message.";
  return {
    to,
    subject: `Your Duskpick code is ${code}`,
    text: `Your Duskpick code is ${code}\n\n${instructions}\n\n${disclaimer}\n`,
    html: `<!doctype html>
<html lang="en">
  <body style="font-family: Helvetica, Arial, sans-serif; font-size: 16px; padding: 24px">
    <p>Your Duskpick code is</p>
    <p style="font-size: 36px; font-weight: bold; letter-spacing: 6px; margin: 0">${code}</p>
    <p>${instructions}</p>
    <p style="font-size: 14px">${disclaimer}</p>
  </body>
</html>`,
  };
}
