// The types of `vite/client` are not used, because they redeclare the app's image modules.
declare module '*.css';

interface ImportMetaEnv {
  readonly VITE_SERVER_URL: string;
}

interface ImportMeta {
  readonly env: ImportMetaEnv;
}
