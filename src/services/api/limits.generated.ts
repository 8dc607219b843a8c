// Generated from server/openapi.json by `npm run generate:api`.

export const limits = {
  "addressLength": 300,
  "cardExpiryWarningDays": 30,
  "cardNumberLength": 50,
  "emailLength": 254,
  "fileBytes": 26214400,
  "licenceTypesPerSite": 30,
  "minSignaturePoints": 10,
  "nameLength": 100,
  "noticeLength": 1000,
  "noticesPerSite": 200,
  "reasonLength": 200,
  "reasonPresetsPerSite": 30,
  "revisionLabelLength": 12,
  "titleLength": 200,
  "versionNoteLength": 200
} as const;
