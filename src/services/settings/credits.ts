import CREDITS from '../../../assets/licenses/credits.json';
import LICENSE_TEXTS from '../../../assets/licenses/licenseTexts.json';

export const CREDIT_GROUPS = ['data', 'fonts', 'libraries'] as const;

export interface Credit {
  name: string;
  author: string;
  /** Where the work or our copy of it is published. */
  source: string;
  /** A key of `licenseTexts.json`. */
  license: string;
  /** The copyright notices that the licence requires beside its text. */
  notices: string[];
}

export function getCredits(group: (typeof CREDIT_GROUPS)[number]): Credit[] {
  return CREDITS[group];
}

export function getLicenseParagraphs(credit: Credit): string[] {
  const licenseTexts: Record<string, string[]> = LICENSE_TEXTS;
  return [...credit.notices, ...licenseTexts[credit.license]];
}
