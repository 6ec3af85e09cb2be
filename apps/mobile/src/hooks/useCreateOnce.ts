import { useRef } from 'react';

import { newId } from '../lib/ids';

/** `amend` is for a form that makes one thing: if it was edited between two tries, what the first one made is changed. */
type CreateOnce = <Body extends object, Reply>(
  values: Body,
  create: (body: Body & { id: string }) => { unwrap(): Promise<Reply> },
  amend?: (id: string) => { unwrap(): Promise<unknown> },
) => Promise<Reply>;

/** Sends a create with an id that stays the same until a reply comes, so that trying again never makes two. */
export function useCreateOnce(): CreateOnce {
  const unconfirmed = useRef<{ id: string; content: string }[]>([]);
  return async (values, create, amend) => {
    const content = JSON.stringify(values);
    const earlier = unconfirmed.current.filter((tried) => amend || tried.content === content);
    const id = earlier[0]?.id ?? newId();
    unconfirmed.current.push({ id, content });
    const reply = await create({ ...values, id }).unwrap();
    if (earlier.some((tried) => tried.content !== content)) await amend?.(id).unwrap();
    unconfirmed.current = unconfirmed.current.filter((tried) => tried.id !== id);
    return reply;
  };
}
