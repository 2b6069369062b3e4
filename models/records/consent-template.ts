import { defineRecordData, longText, requireText, shortText } from './fields';

export const consentTemplateSchema = defineRecordData({
  title: requireText(shortText),
  body: requireText(longText),
});
