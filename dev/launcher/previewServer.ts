import type { Server } from 'node:http';
import type { Express } from 'express';
import {
  createServer,
  mergeConfig,
  type InlineConfig,
  type ViteDevServer,
} from 'vite';
import { createViteConfig } from '../preview/viteConfig';

interface PreviewOptions {
  serverUrl: string;
  panelApi: Express;
}

/** Serves the preview, with hot reloading, and the dev panel's API on `httpServer`. */
export async function servePreview(
  httpServer: Server,
  { serverUrl, panelApi }: PreviewOptions,
): Promise<ViteDevServer> {
  const serverConfig: InlineConfig = {
    define: { 'import.meta.env.VITE_SERVER_URL': JSON.stringify(serverUrl) },
    server: { middlewareMode: true, hmr: { server: httpServer } },
    plugins: [
      {
        name: 'panel-api',
        configureServer: server =>
          void server.middlewares.use('/dev', panelApi),
      },
    ],
  };
  const vite = await createServer(
    mergeConfig(createViteConfig('development'), serverConfig),
  );
  httpServer.on('request', vite.middlewares);
  return vite;
}
