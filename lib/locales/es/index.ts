import type { en } from '../en';
import { accountMessages } from './account';
import { commonMessages } from './common';
import { documentsMessages } from './documents';
import { entriesMessages } from './entries';
import { fileMessages } from './file';
import { optionsMessages } from './options';
import { recordsMessages } from './records';
import { scheduleMessages } from './schedule';
import { starterTemplates } from './starter-templates';

/** Typed against English, so a missing text fails the type check. */
export const es: typeof en = {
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
