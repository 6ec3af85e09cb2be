import type { Context, SignInCodes } from '../../context/context';
import { requireAllowance } from './codeAllowance';
import { followRequest } from './codeRequests';
import { redeemCode } from './codes';
import { MAIL_RULES, MailQueue, type MailRules } from './mailQueue';
import { findUserIdsByEmail } from './queries/users';
import { SignInEmail, type SendMail } from './signInEmail';

/** Real mode's codes. No reply tells who has an account. */
export function emailedCodes(
  sendMail: SendMail,
  rules: Partial<MailRules> = {},
): SignInCodes & { close(): Promise<void> } {
  const queue = new MailQueue({ ...MAIL_RULES, ...rules });
  /** By address. Requests that wait together share one email, which goes at the first of their turns. */
  const unsent = new Map<string, { email?: SignInEmail }>();

  function enqueue(ctx: Context, to: string, asker: readonly string[], hasAccount: boolean): Promise<void> {
    const shared = unsent.get(to) ?? {};
    unsent.set(to, shared);
    const forget = (): unknown => unsent.get(to) === shared && unsent.delete(to);

    const sendInTurn = (place: readonly string[]): Promise<void> =>
      new Promise((resolve, reject) => {
        const takeTurn = async (): Promise<unknown> => {
          const isFirst = !shared.email;
          shared.email ??= new SignInEmail(ctx, to, sendMail, queue);
          resolve(shared.email.sent.finally(forget));
          return isFirst && shared.email.tried;
        };
        queue.inTurn(place, takeTurn).catch(reject);
      });

    // A second place, which a flood of made-up addresses cannot crowd. The reply follows only the asker's own.
    if (hasAccount) sendInTurn(['accounts']).catch(() => undefined);
    return sendInTurn(asker).finally(forget);
  }

  return {
    async issue(ctx, email, asker) {
      const [accounts] = await Promise.all([
        queue.waiting > 0 ? findUserIdsByEmail(ctx.db, [email]) : [],
        requireAllowance(ctx, email),
      ]);
      return followRequest(ctx, enqueue(ctx, email, asker, accounts.length > 0));
    },
    redeem: redeemCode,
    close: () => queue.close(),
  };
}
