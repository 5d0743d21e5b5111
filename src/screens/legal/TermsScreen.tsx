import type { ReactElement } from 'react';
import { STORE_NAME } from '../../components/billing/storeName';
import { LegalPage, type LegalSection } from './LegalPage';

const SECTIONS: LegalSection[] = [
  {
    heading: 'Not a warning system',
    paragraphs: [
      'Ōlaʻi is independent of the agencies whose data it shows. That data can be late, revised or wrong, and an alert can arrive late or not at all. Don’t rely on the app for your safety. In an emergency, follow Hawaiʻi County Civil Defense.',
    ],
  },
  {
    heading: 'Plans',
    paragraphs: [
      'Every plan unlocks 3D Cloud, Spin View, Globe, Cross-Section and historic data. Everything else is free.',
      'The day pass lasts 24 hours from the purchase and does not renew. Lifetime is one payment and does not expire.',
      `Monthly renews automatically. Your ${STORE_NAME} account is charged each month unless you cancel at least 24 hours before the period ends. Cancel under Manage subscription in Settings; you keep access until the end of the period you paid for.`,
      'Deleting the app or buying Lifetime does not cancel Monthly.',
    ],
  },
  {
    heading: 'Payments and refunds',
    paragraphs: [
      `You pay through your ${STORE_NAME} account, at the price shown before you confirm. The store’s own terms apply, and the store handles refunds. A refunded plan ends.`,
      'Restore brings a plan to any device signed in to the same store account. Plans don’t transfer between stores.',
    ],
  },
  {
    heading: 'When a plan ends',
    paragraphs: [
      'The paid views return to Preview and the app returns to live data. Your imported file stays on your device.',
      'A plan works offline until it expires. If a monthly renewal can’t be checked, access continues for three more days.',
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalPage
      title="Terms of use"
      summary="Ōlaʻi is for information and learning. These terms apply when you use the app or buy a plan."
      sections={SECTIONS}
    />
  );
}
