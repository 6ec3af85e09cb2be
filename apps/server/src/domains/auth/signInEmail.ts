import { signInLinkPath } from '@card-show/core';

import type { Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { refundAllowance, spendAllowance, type AllowanceName } from './codeAllowance';
import { makeLinkCode, makeShortCode, storeCodes, type Code } from './codes';
import type { MailQueue } from './mailQueue';
import { deleteCodes } from './queries/codes';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}
export type SendMail = (mail: Mail) => Promise<unknown>;

function writeMail(to: string, link: string, code: string | undefined): Mail {
  const paragraphs = code
    ? [
        `Your Card Show Trading sign-in code is ${code}.`,
        'It works once, for ten minutes. You can also sign in with this link, for half an hour:',
      ]
    : [
        'Many Card Show Trading codes were asked for with your address today, so this email has a link in place of one.',
        'Open it, or paste it where the app asks for the code. It works once, for half an hour:',
      ];
  return {
    to,
    subject: code ? `${code} is your sign-in code` : 'Your sign-in link',
    text: [...paragraphs, link, 'If you did not ask for it, ignore this email.\n'].join('\n\n'),
  };
}

/** One email, from its first try until the mail server takes it or it is given up. Only one that is sent counts. */
export class SignInEmail {
  /** Ends with the first try, so that a retry holds up nobody else's turn. */
  readonly tried: Promise<unknown>;
  readonly sent: Promise<void>;
  private readonly linkCode = makeLinkCode();
  private shortCode: Code | undefined;
  private spent: AllowanceName[] = [];

  constructor(
    private readonly ctx: Context,
    private readonly to: string,
    private readonly sendMail: SendMail,
    queue: MailQueue,
  ) {
    this.tried = this.count().then(() => this.send());
    this.sent = queue.retry(this.tried, () => this.send()).catch((error: unknown) => this.giveUp(error));
  }

  private get codes(): Code[] {
    return this.shortCode ? [this.shortCode, this.linkCode] : [this.linkCode];
  }

  private async count(): Promise<void> {
    this.spent = await spendAllowance(this.ctx, this.to);
    if (this.spent.includes('codes')) this.shortCode = makeShortCode();
  }

  private async send(): Promise<void> {
    await storeCodes(this.ctx, this.to, this.codes);
    const link = `${this.ctx.publicUrl()}/app/${signInLinkPath({ email: this.to, code: this.linkCode.text })}`;
    await this.sendMail(writeMail(this.to, link, this.shortCode?.text));
  }

  private async giveUp(error: unknown): Promise<never> {
    const ids = this.codes.map(({ id }) => id);
    // A code that was guessed at still counts, or failing mail would give guesses without end.
    const wasGuessedAt = (await deleteCodes(this.ctx.db, ids)).some(({ tries }) => tries > 0);
    const unused = this.spent.filter((name) => name !== 'codes' || !wasGuessedAt);
    await refundAllowance(this.ctx, this.to, unused);
    if (error instanceof Refusal) throw error;

    const { code, command, responseCode } = error as { code?: string; command?: string; responseCode?: number };
    // The mail server's own words may quote the address.
    this.ctx.log.error({ kind: code, status: responseCode }, 'the mail server did not take a sign-in email');
    const isAddressRefused = command === 'RCPT TO' && [501, 550, 551, 553].includes(responseCode ?? 0);
    throw new Refusal('MAIL_FAILED', isAddressRefused ? 'The mail server refused that address. Check it' : undefined);
  }
}
