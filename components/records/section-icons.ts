import {
  CalendarDaysIcon,
  ClipboardListIcon,
  DropletsIcon,
  HeartPulseIcon,
  type IconComponent,
  NotebookPenIcon,
  RulerIcon,
  ScanFaceIcon,
  SignatureIcon,
  SunIcon,
  UserRoundIcon,
} from '~/lib/icons';
import type { SectionType } from '~/models/records';

export const SECTION_ICONS: Record<SectionType, IconComponent> = {
  client: UserRoundIcon,
  medicalHistory: HeartPulseIcon,
  aestheticProfile: SunIcon,
  facialAssessment: ScanFaceIcon,
  skincareRoutine: DropletsIcon,
  bodyAssessment: RulerIcon,
  consultation: ClipboardListIcon,
  progressNote: NotebookPenIcon,
  consentForm: SignatureIcon,
  appointment: CalendarDaysIcon,
};
