export const documents = {
  revision: 'Rev {{label}}',
  versionNumber: 'Version {{version}}',
} as const;
