export type DiscoveryParams = { Location: undefined };
