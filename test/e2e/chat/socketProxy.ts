import type { Page, WebSocketRoute } from '@playwright/test';
import { restartApp } from '../support/appPage';

/** Restarts the app with its socket behind a proxy that can lose frames and connections. */
export async function installSocketProxy(page: Page) {
  const sockets: WebSocketRoute[] = [];
  const proxy = {
    isDroppingEvents: false,
    isRefusingConnections: false,
    droppedFrames: [] as string[],
    closeSockets: () =>
      Promise.all(sockets.splice(0).map(socket => socket.close())),
  };

  await page.routeWebSocket(/socket\.io/, async socket => {
    if (proxy.isRefusingConnections) {
      await socket.close();
      return;
    }
    sockets.push(socket);
    socket.connectToServer().onMessage(frame => {
      if (proxy.isDroppingEvents && frame.includes('"message:')) {
        proxy.droppedFrames.push(String(frame));
      } else {
        socket.send(frame);
      }
    });
  });
  await restartApp(page);
  return proxy;
}
