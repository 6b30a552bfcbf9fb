import { categoryColors, colors, tabColors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

interface HelpTopic {
  title: string;
  icon: IconName;
  color: string;
  paragraphs: string[];
}

export const FIRST_PACK_BACKUP_TEXT =
  'Unless your leaflet or clinician says otherwise, use condoms for the first 7 days on a combination pill or Slynd, 9 days on Natazia, and 2 days on other progestin-only pills.';

/** docs/guidance.md lists the sources. No topic has a computed date. */
export const HELP_TOPICS: HelpTopic[] = [
  {
    title: 'Vomiting or diarrhea',
    icon: 'stomach',
    color: categoryColors.body,
    paragraphs: [
      'If you vomit within 4 hours of taking a pill, your body may not have absorbed it. Take another active pill as soon as you can, as your leaflet describes, then carry on as usual.',
      'If you keep vomiting or have severe diarrhea, keep taking your pills and use condoms. Keep using them for 7 days after you recover on a combination pill or Slynd, 9 days on Natazia, and 2 days on other progestin-only pills.',
      'If this happens in your last week of active pills, skip the break.',
    ],
  },
  {
    title: 'Starting a first pack',
    icon: 'flag-outline',
    color: tabColors.pill,
    paragraphs: [
      'You may not be protected right away, and the same goes for starting again after time off or changing pills.',
      FIRST_PACK_BACKUP_TEXT,
    ],
  },
  {
    title: 'Other medicines',
    icon: 'medication-outline',
    color: colors.warning,
    paragraphs: [
      'Some medicines make the pill less effective, even for weeks after you stop them. They include rifampin, rifabutin, St. John’s wort, and some medicines for seizures or HIV. Most other antibiotics don’t.',
      'With tirzepatide, use backup for 4 weeks after you start it and after each dose increase.',
      'Ulipristal (ella) and the pill can weaken each other, so ask when to restart your pills. Check with a pharmacist before you start any new medicine.',
    ],
  },
];
