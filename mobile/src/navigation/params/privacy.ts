import type { LegalDocument } from '@homefolk/contract/rules/legal';

export type PrivacyParams = {
  PrivacyControls: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  Legal: { document: LegalDocument };
};
