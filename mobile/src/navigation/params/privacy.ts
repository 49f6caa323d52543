export type PrivacyParams = {
  PrivacyControls: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  Legal: { document: 'rules' | 'privacy' | 'child_safety' | 'contact' };
};
