import { io } from 'socket.io-client';

import type { RealtimeTransport } from '../realtimeTransport';

const MAX_RECONNECT_DELAY_MS = 30_000;

export const socketIoTransport: RealtimeTransport = {
  connect(options) {
    const socket = io(options.url, {
      transports: ['websocket'],
      auth: { token: options.token },
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      forceNew: true,
    });
    let refusalTimer: ReturnType<typeof setTimeout> | undefined;

    function handleConnectionLoss() {
      if (socket.active) return options.onDisconnect();
      // Socket.IO does not retry after the server refuses or closes a connection.
      clearTimeout(refusalTimer);
      refusalTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
      options.onRefusal();
    }

    socket.on('connect', options.onConnect);
    socket.on('disconnect', handleConnectionLoss);
    socket.on('connect_error', handleConnectionLoss);
    socket.on('project.changed', options.onProjectChange);
    socket.on('user.changed', options.onUserChange);

    return {
      reconnect() {
        // `connect` alone waits for the pending backoff delay; `disconnect` cancels it.
        if (!socket.connected) socket.disconnect().connect();
      },
      close() {
        clearTimeout(refusalTimer);
        socket.off().disconnect();
      },
    };
  },
};
