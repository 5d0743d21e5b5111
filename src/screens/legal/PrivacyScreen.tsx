import type { ReactElement } from 'react';
import { LegalPage, type LegalSection } from './LegalPage';

const SECTIONS: LegalSection[] = [
  {
    heading: 'On your device',
    paragraphs: [
      'The app saves your settings, home point, alert rules, imported file, feedback and plan, with copies of recent data for use offline.',
    ],
  },
  {
    heading: 'Purchases',
    paragraphs: [
      'The store handles payment, so we never see your name or card. To confirm a plan, the app sends its purchase number to our server, which checks it with the store and does not save it.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalPage
      title="Privacy"
      summary="Ōlaʻi has no accounts, ads or analytics."
      sections={SECTIONS}
    />
  );
}
