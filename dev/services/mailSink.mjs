import path from 'node:path';
import { MailDev } from 'maildev';

/** An SMTP server that delivers nothing and shows what it receives on a web page. */
export async function startService(settings) {
  const mailDev = new MailDev({
    ip: settings.loopbackHost,
    smtp: settings.ports.smtp,
    webIp: settings.loopbackHost,
    web: settings.ports.mailPage,
    mailDirectory: path.join(settings.dataDirectory, 'mail'),
    silent: true,
  });
  await mailDev.start();
  return { name: 'Sent mail', address: settings.mailPageUrl, stop: () => mailDev.stop() };
}
