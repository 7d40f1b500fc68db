// The real server, in a process of its own because jest's React Native environment can't hold it.
import { startStandIn } from '../../../server/test/support/stand-in';

const server = await startStandIn({ listen: true });

const answers = {
  url: () => server.url,
  send: server.send,
  setupLink: server.setupLink,
  deviceTokensOf: (userId: string) =>
    server.db.selectFrom('device_tokens').selectAll().where('user_id', '=', userId).execute(),
};

process.on('message', async ({ id, question, details }) => {
  process.send({ id, answer: await answers[question](details) });
});
process.on('disconnect', () => void server.close().finally(() => process.exit()));
process.send('ready');
