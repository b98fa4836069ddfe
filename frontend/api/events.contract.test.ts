import { EventEmitter, once } from 'node:events';

import { CONTRACT_SERVERS, registerContractAccount } from '@/dev/testing/contract/contractServers';
import { createCourseFixture } from '@/dev/testing/courseFixtures';
import type { Socket } from '@/platform/services';

import { putCourse } from './courses';

describe.each(CONTRACT_SERVERS)('%s', (_name, connection) => {
  let socket: Socket;

  afterEach(() => socket.close());

  function openSocket(token: string): EventEmitter {
    const emitter = new EventEmitter();
    socket = connection.openSocket('/events', {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: (message) => emitter.emit('message', JSON.parse(message)),
      onClose: (closeCode) => emitter.emit('close', closeCode),
    });
    return emitter;
  }

  test('the socket sends "ready", then "changed" after a write', async () => {
    const { client, token } = await registerContractAccount(connection);
    const emitter = openSocket(token);
    expect(await once(emitter, 'message')).toEqual([{ type: 'ready' }]);

    const nextMessage = once(emitter, 'message');
    await putCourse(client, { ...createCourseFixture(), baseVersion: 0 });

    expect(await nextMessage).toEqual([{ type: 'changed' }]);
  });

  test('an invalid token closes the socket with 4401', async () => {
    expect(await once(openSocket('invalid'), 'close')).toEqual([4401]);
  });

  test('revoking the sign-in closes its socket with 4401', async () => {
    const { client, token } = await registerContractAccount(connection);
    const emitter = openSocket(token);
    await once(emitter, 'message');

    const closeEvent = once(emitter, 'close');
    await client.revokeTokens();

    expect(await closeEvent).toEqual([4401]);
  });
});
