import { promisify } from 'node:util';
import getPort from 'get-port';

const HOST = '127.0.0.1';

export interface MailInbox {
  smtpUrl: string;
  webUrl: string;
}

/** Starts MailDev on loopback. A port that is 0 or in use is replaced by a free one. */
export async function startMailInbox(smtpPort: number, webPort: number): Promise<MailInbox> {
  // Imported here because it takes about a second to load, and is skipped when SMTP_URL is set.
  const { default: MailDev } = await import('maildev');
  const smtp = await getPort({ port: smtpPort, host: HOST });
  const web = await getPort({ port: webPort, host: HOST });
  const inbox = new MailDev({ smtp, web, ip: HOST, silent: true });
  await promisify(inbox.listen.bind(inbox))();
  return { smtpUrl: `smtp://${HOST}:${smtp}`, webUrl: `http://${HOST}:${web}` };
}
