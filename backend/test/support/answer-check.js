import { SocketEvent } from '@nearlend/rules/vocabulary';
import { ApiClient } from '../../../testing/api-client.js';
import { ApiReference } from './api-reference.js';

/** The schema of what the server sends as each event, or acknowledges it with. */
const SOCKET_SCHEMAS = {
  [SocketEvent.SEND]: 'Message',
  [SocketEvent.NEW]: 'Message',
  [SocketEvent.READ]: 'ReadMark',
  [SocketEvent.NOTICE]: 'Notice',
  [SocketEvent.PAYMENT]: 'PaymentNews',
};

// Gathered, since a test that expects a call to fail would swallow a throw.
const faults = new Set();

function report(source, found) {
  for (const fault of found) faults.add(`${source}: ${fault}`);
}

export function failOnUndescribedAnswers() {
  const lines = [...faults];
  faults.clear();
  if (lines.length > 0)
    throw new Error(
      `Answers differ from the API reference:\n${lines.join('\n')}`,
    );
}

afterEach(failOnUndescribedAnswers);
afterAll(failOnUndescribedAnswers);

let reference;

const checkBody = (source, schemaName, body) =>
  report(source, reference.faultsOfBody(schemaName, body));

const observer = {
  onAnswer: (method, path, answer) =>
    report(
      `${method} ${path} ${answer.status}`,
      reference.faultsOfAnswer(method, path, answer),
    ),

  onSocket(socket) {
    socket.onAny((event, payload) =>
      checkBody(event, SOCKET_SCHEMAS[event], payload),
    );
    socket.on('connect_error', ({ data }) => {
      if (data) checkBody('connect_error', 'Refusal', data);
    });
    const emitWithAck = socket.emitWithAck.bind(socket);
    socket.emitWithAck = async (event, ...payload) => {
      const ack = await emitWithAck(event, ...payload);
      checkBody(
        `${event} acknowledged`,
        ack?.code ? 'Refusal' : SOCKET_SCHEMAS[event],
        ack,
      );
      return ack;
    };
  },
};

/** From now on, a test fails if this server tells an `ApiClient` anything that the served reference does not describe. */
export async function checkAnswersOf(server) {
  reference ??= new ApiReference(
    await new ApiClient(server).get('/api/docs-json'),
  );
  server.observer = observer;
}
