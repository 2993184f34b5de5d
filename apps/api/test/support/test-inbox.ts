import getPort from 'get-port';
import type { MailDev } from 'maildev';
import { afterAll, beforeAll, vi } from 'vitest';
import { startMailInbox } from '../../dev/mail-inbox.js';

/** Runs a real SMTP server for the enclosing suite. Call it before `useTestServer`. */
export function useTestInbox() {
  let ports: { smtp: number; web: number };
  let inbox: MailDev;

  async function start(): Promise<void> {
    inbox = await startMailInbox(ports);
  }

  beforeAll(async () => {
    ports = { smtp: await getPort(), web: await getPort() };
    await start();
  });
  afterAll(() => inbox.stop());

  function waitForEmail(address: string) {
    return vi.waitUntil(async () => {
      const emails = await inbox.getServers()?.smtp.getAllEmails();
      return emails?.find(({ to }) => to[0]?.address === address);
    });
  }

  async function waitForToken(address: string): Promise<string> {
    const { text } = await waitForEmail(address);
    return String(text?.match(/token=(\S+)/)?.[1]);
  }

  return {
    start,
    stop: () => inbox.stop(),
    getSmtpUrl: () => `smtp://127.0.0.1:${ports.smtp}`,
    waitForEmail,
    waitForToken,
  };
}
