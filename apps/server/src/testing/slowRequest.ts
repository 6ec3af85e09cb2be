import { connect, type Socket } from 'node:net';

/** A POST whose body the test sends by hand, or never. */
export class SlowRequest {
  readonly socket: Socket;
  /** The reply's status, or null if the server hung up without one. */
  readonly status: Promise<number | null>;

  constructor({ url, token }: { url: string; token?: string }, path: string, length: number | 'chunked') {
    this.socket = connect(Number(new URL(url).port), '127.0.0.1');
    const headers = [
      'host: localhost',
      'content-type: application/json',
      length === 'chunked' ? 'transfer-encoding: chunked' : `content-length: ${length}`,
      ...(token ? [`authorization: Bearer ${token}`] : []),
    ];
    this.socket.write(`POST ${path} HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n`);
    this.status = new Promise((resolve) => {
      this.socket.once('data', (reply) => resolve(Number(String(reply).split(' ')[1])));
      this.socket.on('error', () => {}).once('close', () => resolve(null));
    });
  }
}
