import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Returns the link in the reset mail to `email`, or '' if MAIL_DIRECTORY holds no such mail yet. */
export async function readResetLink(email: string): Promise<string> {
  const mailDirectory = process.env.MAIL_DIRECTORY;
  if (!mailDirectory) throw new Error('MAIL_DIRECTORY is not set: run `npm run test:site`');

  const fileNames = await readdir(mailDirectory);
  const mails = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(mailDirectory, fileName), 'utf8')),
  );
  const mail = mails.find((text) => text.startsWith(`To: ${email}\n`));
  return mail?.match(/http\S+\/reset-password\/\S+/)?.[0] ?? '';
}
