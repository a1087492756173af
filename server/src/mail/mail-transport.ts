import { createTransport, type Transporter } from 'nodemailer';

export function createMailTransport(smtpUrl: string): Transporter {
  return createTransport(smtpUrl);
}
