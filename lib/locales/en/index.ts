import { accountMessages } from './account';
import { commonMessages } from './common';
import { documentsMessages } from './documents';
import { entriesMessages } from './entries';
import { fileMessages } from './file';
import { optionsMessages } from './options';
import { recordsMessages } from './records';
import { scheduleMessages } from './schedule';
import { starterTemplates } from './starter-templates';

/** `fields`, `options` and `units` are keyed by field name. The order of `fields` is the display order. */
export const en = {
  ...commonMessages,
  ...recordsMessages,
  ...optionsMessages,
  ...fileMessages,
  ...entriesMessages,
  ...scheduleMessages,
  ...documentsMessages,
  ...accountMessages,
  starterTemplates,
};
