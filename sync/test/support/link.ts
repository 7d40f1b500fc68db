import { CanceledError } from 'axios';

/** What the network does to one request. */
export const fates = {
  normal: {},
  offline: { error: 'before' },
  lostReply: { error: 'after' },
  swallowed: { travel: Infinity },
  unanswered: { back: Infinity },
  slow: (travel, back = 50) => ({ travel, back }),
  page: (status) => ({ answer: { status, body: '<html><h1>Welcome to Quarry Wi-Fi</h1></html>' } }),
  json: (status, body, headers) => ({ answer: { status, headers, body: JSON.stringify(body) } }),
  /** The real server's reply, as a later release might word it. */
  reworded: (reword) => ({ reword }),
};

async function encode({ data, headers }) {
  if (!(data instanceof FormData)) return { headers: headers.toJSON(), payload: data };
  const form = new Response(data);
  return {
    headers: { ...headers.toJSON(), 'Content-Type': form.headers.get('content-type') },
    payload: Buffer.from(await form.arrayBuffer()),
  };
}

/** A phone's network: it carries axios requests to the real server, in virtual time. */
export class Link {
  /** Decides each request's fate. */
  weather = (_request) => fates.normal;
  /** Every request so far, with `status` and `reply` once the server has answered it. */
  log = [];

  constructor(
    private app,
    private timeline,
  ) {}

  requests(kind) {
    return this.log.filter((request) => request.kind === kind);
  }

  carry(config, senderId) {
    const request = {
      senderId,
      kind: config.url.split('/').at(-1),
      orderId: config.url.match(/^\/orders\/([^/]+)/)?.[1],
      photoId: config.data instanceof FormData ? config.data.get('id') : undefined,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      sentAt: this.timeline.now,
    };
    this.log.push(request);
    const { travel = 50, back = 50, error, answer, reword } = this.weather(request) ?? fates.normal;
    return new Promise((resolve, reject) => {
      // A request that the phone gives up on still arrives, as on a real network.
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
      this.timeline.after(travel, async () => {
        if (error === 'before') return reject(new Error('Network Error'));
        const { status, headers = {}, body } = answer ?? (await this.deliver(config, request));
        const data = reword ? JSON.stringify(reword(JSON.parse(body))) : body;
        this.timeline.after(back, () =>
          error ? reject(new Error('Network Error')) : resolve({ status, data, headers, config }),
        );
      });
    });
  }

  private async deliver(config, request) {
    const query = JSON.parse(JSON.stringify(config.params ?? {}));
    const reply = await this.app.inject({
      method: config.method,
      url: config.url,
      query,
      ...(await encode(config)),
    });
    Object.assign(request, { status: reply.statusCode, reply: reply.body ? reply.json() : null });
    return { status: reply.statusCode, headers: reply.headers, body: reply.body };
  }
}
