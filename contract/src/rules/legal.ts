export const LEGAL_DOCUMENTS = [
  'rules',
  'privacy',
  'child_safety',
  'contact',
] as const;

export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

/** The sections of each document, in order. Their text is in data/locales, with a line for each paragraph. */
export const LEGAL_SECTIONS = {
  rules: [
    'joining',
    'respect',
    'protectOthers',
    'ownContent',
    'enforcement',
    'payments',
  ],
  privacy: [
    'collectedData',
    'visibleData',
    'location',
    'messages',
    'recipients',
    'retention',
    'deletion',
    'rights',
  ],
  child_safety: ['childRules', 'youngMembers', 'childReports', 'emergency'],
  contact: ['emergency'],
} as const satisfies Record<LegalDocument, readonly string[]>;

export type LegalSection = (typeof LEGAL_SECTIONS)[LegalDocument][number];
