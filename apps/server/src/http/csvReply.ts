import type { FastifyReply } from 'fastify';

/** Replies with a CSV to save. `fileName` goes into a header, so it is never a user's text. */
export function csvReply(reply: FastifyReply, fileName: string, csv: string): string {
  reply
    .type('text/csv; charset=utf-8')
    .headers({ 'content-disposition': `attachment; filename="${fileName}"`, 'cache-control': 'no-store' });
  return csv;
}
