import { createServer } from 'node:http';
import express from 'express';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../../../dev/preview/viteConfig';
import { listenOnPort } from '../../../server/src/runtime/listen';
import { PREVIEW_BUILD_DIRECTORY } from './previewBuild';

/** Builds the preview for production and serves it. Returns the function that stops the server. */
export default async function servePreviewBuild() {
  await build(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: PREVIEW_BUILD_DIRECTORY },
    }),
  );
  const server = createServer(
    express().use(express.static(PREVIEW_BUILD_DIRECTORY)),
  );
  const host = '127.0.0.1';
  const port = await listenOnPort(server, {
    host,
    port: 0,
    settingName: 'PREVIEW_PORT',
  });
  process.env.PREVIEW_URL = `http://${host}:${port}`;
  return () => void server.close();
}
