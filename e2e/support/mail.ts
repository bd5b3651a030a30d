import { expect } from '@playwright/test';

import { getApiUrl } from './api';

const CODE_PATTERN = /^\d{6}$/m;

interface Mail {
  subject: string;
  text: string;
}

/** Returns the mail that the dev server has sent to `address`, oldest first. */
export async function readMail(address: string): Promise<Mail[]> {
  const response = await fetch(`${getApiUrl()}/dev/mail?to=${encodeURIComponent(address)}`);
  return response.json();
}

/** Waits for a mail to `address` that holds a code, and returns the newest code. */
export async function readMailedCode(address: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const mails = await readMail(address);
    code = mails.flatMap((mail) => mail.text.match(CODE_PATTERN) ?? []).at(-1) ?? '';
    expect(code, `a code mailed to ${address}`).not.toBe('');
  }).toPass({ timeout: 60_000, intervals: [100] });
  return code;
}
