import type { Actor, Context } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { holdAnswer, reviseAnswer } from '../pings/answer';

/** The collector tapped Navigate. It works after the ping has closed or expired too. */
export function acceptAnswer(ctx: Context, actor: Actor, pingId: string, vendorId: string): Promise<void> {
  return ctx.transact(async (work) => {
    const held = await holdAnswer(work.tx, pingId, vendorId);
    if (held.ping.collectorId !== actor.id) throw new Refusal('NOT_YOUR_PING');
    if (held.state?.answer !== 'have') throw new Refusal('NO_HAVE_ANSWER');
    await reviseAnswer(work, held, { ...held.state, accepted: true });
  });
}
