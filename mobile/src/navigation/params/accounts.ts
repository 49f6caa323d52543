export type AccountsParams = {
  Welcome: undefined;
  Onboarding: undefined;
  EditProfile: undefined;
  Settings: undefined;
};
