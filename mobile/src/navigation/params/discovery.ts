export type DiscoveryParams = Record<never, never>;
