export type UpgradeReason =
  | 'daily_cap'
  | 'pending_cap'
  | 'advanced_filters'
  | 'private_browsing'
  | 'boost';

export type PremiumParams = {
  Upgrade: { reason?: UpgradeReason } | undefined;
  Boost: undefined;
};
