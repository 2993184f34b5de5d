import { MailDev } from 'maildev';

/** Starts a local SMTP server with a web inbox. Both bind to loopback: the inbox holds tokens. */
export async function startMailInbox(ports: { smtp: number; web: number }): Promise<MailDev> {
  const inbox = new MailDev({ ...ports, ip: '127.0.0.1', webIp: '127.0.0.1', silent: true });
  await inbox.start();
  return inbox;
}
