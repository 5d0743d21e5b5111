import type { ReactElement } from 'react';
import { LegalPage, type LegalSection } from './LegalPage';

const SECTIONS: LegalSection[] = [
  {
    heading: 'On your device',
    paragraphs: [
      'The app saves your settings, home point, alerts and their log, cross-section lines, feedback and plan, with copies of earthquake and volcano data for use offline. Your device’s backups may include them.',
      'Earthquakes from a file that you load are saved on your device and never uploaded.',
      'Your location is read only when you ask to use it as your home point.',
    ],
  },
  {
    heading: 'Alerts',
    paragraphs: [
      'While you have an alert on and allow notifications, our server keeps what it needs to send them: a random identifier for this installation, its notification token, whether it is iOS or Android, your active alerts, units and time zone, when the app last connected and whether its last notification failed. It keeps each entry of your alert log for 30 days, so that you aren’t notified twice.',
      'Your home point is sent only while a proximity alert is on, rounded to about 100 meters.',
      'Notifications are delivered through Apple or Google.',
      'To recognize a backup restored on another phone, the app saves a device identifier on your device. It is never sent.',
      'Turn off all your alerts or notifications, and all of this is deleted the next time the app connects, apart from the random identifier, which follows within two days. Everything is also deleted after a year without contact.',
    ],
  },
  {
    heading: 'Purchases',
    paragraphs: [
      'The store handles payment; the app never receives your name or card. To confirm a plan, the app sends the store’s purchase reference to our server, which checks it with the store and does not save it.',
    ],
  },
  {
    heading: 'Feedback',
    paragraphs: [
      'Our server keeps each message with its category and the time it arrived. It isn’t linked to you or your device, unless you write your contact details in it.',
    ],
  },
  {
    heading: 'Network requests',
    paragraphs: [
      'Live earthquakes come directly from the U.S. Geological Survey, and maps from Apple or Google, under their own privacy policies. Like any website, they see your IP address.',
      'Our server uses your IP address briefly to limit request rates, and doesn’t log or save it.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalPage
      title="Privacy"
      summary="Ōlaʻi has no accounts or ads, and we don’t track you or sell data. This is everything that the app and its server keep."
      sections={SECTIONS}
    />
  );
}
