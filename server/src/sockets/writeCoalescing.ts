import type { MemberSocket, SocketServer } from './socketServer';

type Connection = MemberSocket['conn'];
type Transport = Connection['transport'];

function resumeTransport(transport: Transport): void {
  transport.writable = true;
  transport.emit('ready');
}

/** Engine.IO buffers packets while their transport is not writable. */
function bufferUntilNextTick({ transport }: Connection): void {
  if (transport.writable) {
    transport.writable = false;
    process.nextTick(resumeTransport, transport);
  }
}

/** Joins the packets that a socket gets within one tick into one system call. `io` must be attached. */
export function coalesceWrites({ engine }: SocketServer): void {
  engine.on('connection', (connection: Connection) =>
    connection.on('packetCreate', () => bufferUntilNextTick(connection)),
  );
  engine.on('flush', ({ request }: Connection) => request.socket.cork());
  engine.on('drain', ({ request }: Connection) => request.socket.uncork());
}
