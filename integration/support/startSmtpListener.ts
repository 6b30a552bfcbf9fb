import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { findFreePort, LOOPBACK_HOST } from './loopback';
import { waitUntil } from './waitUntil';

export interface ReceivedMail {
  recipients: string[];
  source: string;
  wasEncrypted: boolean;
}

export interface SmtpListener {
  /** The API server's variables for this listener. */
  settings: Record<string, string>;
  waitForMail(recipient: string): Promise<ReceivedMail>;
  dispose(): Promise<void>;
}

function createCertificate(directory: string): { certificatePath: string; keyPath: string } {
  const opensslArguments = [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1'],
    ...['-subj', '/CN=Daypearl test', '-addext', `subjectAltName=IP:${LOOPBACK_HOST}`],
    ...['-keyout', 'key.pem', '-out', 'certificate.pem'],
  ];
  execFileSync('openssl', opensslArguments, { cwd: directory, stdio: 'pipe' });
  return {
    certificatePath: path.join(directory, 'certificate.pem'),
    keyPath: path.join(directory, 'key.pem'),
  };
}

/** Receives mail over STARTTLS, with a self-signed certificate that `settings` make trusted. */
export async function startSmtpListener(): Promise<SmtpListener> {
  const directory = mkdtempSync(path.join(tmpdir(), 'daypearl-smtp-'));
  const { certificatePath, keyPath } = createCertificate(directory);
  const mails: ReceivedMail[] = [];

  const server = new SMTPServer({
    cert: readFileSync(certificatePath),
    key: readFileSync(keyPath),
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { envelope, secure }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      readText(stream).then((source) => {
        mails.push({ recipients, source, wasEncrypted: secure });
        callback();
      }, callback);
    },
  });
  const port = await findFreePort();
  await new Promise<void>((resolve) => server.listen(port, LOOPBACK_HOST, resolve));

  return {
    settings: {
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(port),
      SMTP_FROM: 'Daypearl <no-reply@example.com>',
      SMTP_CA_FILE: certificatePath,
    },
    async waitForMail(recipient) {
      const findMail = (): ReceivedMail | undefined =>
        mails.find(({ recipients }) => recipients.includes(recipient));
      await waitUntil(`a mail to ${recipient} arrives`, () => findMail() !== undefined);
      return findMail() as ReceivedMail;
    },
    async dispose() {
      await new Promise<void>((resolve) => server.close(resolve));
      rmSync(directory, { recursive: true });
    },
  };
}
