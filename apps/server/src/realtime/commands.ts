import {
  commands,
  type Acknowledgement,
  type CommandName,
  type CommandPayload,
  type CommandReply,
} from '@card-show/core';

import { acceptAnswer, takeBackDeal } from '../domains/deals';
import type { Actor, Context } from '../context/context';
import { asRefusal } from '../lib/failure';
import { countRequest } from '../lib/limits';
import { Refusal } from '../lib/refusal';
import { answerPing, sendPing } from '../domains/pings';
import { enterRaffle } from '../domains/raffles';
import { finishPing } from '../workflows/gotIt';
import { joinShow } from '../workflows/join';
import { leaveShow } from '../workflows/leave';

type Handlers = {
  [N in CommandName]: (
    ctx: Context,
    actor: Actor,
    payload: CommandPayload<N>,
  ) => Promise<CommandReply<N> extends Record<string, never> ? unknown : CommandReply<N>>;
};

const handlers: Handlers = {
  'show:join': joinShow,
  'show:leave': (ctx, actor, { showId }) => leaveShow(ctx, actor, showId),
  'ping:send': async (ctx, actor, draft) => ({ id: draft.id, ping: await sendPing(ctx, actor, draft) }),
  'ping:answer': async (ctx, actor, answer) => ({ myAnswer: await answerPing(ctx, actor, answer) }),
  'ping:withdraw': async (ctx, actor, { pingId }) => ({
    myAnswer: await answerPing(ctx, actor, { pingId, answer: 'withdrawn' }),
  }),
  'ping:close': finishPing,
  'ping:accept': acceptAnswer,
  'ping:take-back': takeBackDeal,
  'raffle:enter': (ctx, actor, { raffleId }) => enterRaffle(ctx, actor, raffleId),
};

const isCommand = (name: unknown): name is CommandName => typeof name === 'string' && Object.hasOwn(handlers, name);

/** Validates and runs one client event. Whatever happens, the result is an acknowledgement. */
export async function runCommand(
  ctx: Context,
  actor: Actor,
  name: unknown,
  payload: unknown,
): Promise<Acknowledgement<CommandName>> {
  try {
    await countRequest(ctx, actor.id);
    if (!isCommand(name)) throw new Refusal('UNKNOWN_COMMAND');
    const parsed = commands[name].payload.safeParse(payload);
    if (!parsed.success) throw Refusal.invalid(parsed.error.issues);
    const reply = await handlers[name](ctx, actor, parsed.data as never);
    return { ok: true, ...(reply as object) } as Acknowledgement<CommandName>;
  } catch (error) {
    return { ok: false, ...asRefusal(ctx.log, error, String(name)).body };
  }
}
