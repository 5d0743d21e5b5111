import type { SafetyGuide } from '../../types/faq';
import { HVO_URL, TSUNAMI_ZONES_URL, VOG_DASHBOARD_URL } from '../http/officialLinks';

/** Each guide's steps must agree with the FAQ entries of its `entryIds`. */
export const SAFETY_GUIDES: SafetyGuide[] = [
  {
    id: 'earthquake',
    title: 'Earthquake',
    headline: 'Drop, cover and hold on',
    steps: [
      {
        title: 'Get down and protect your head',
        text: 'Crawl under a sturdy table, or next to an inside wall away from windows. Hold on until the shaking ends. Don’t run outside.',
      },
      {
        title: 'Near the ocean? Go to high ground',
        text: 'After any earthquake that you feel, leave the shore as soon as you can walk. Don’t wait for a siren.',
      },
      {
        title: 'Check for danger',
        text: 'Put on shoes, check people for injuries and look for fire and fallen wires. Leave a building that looks damaged or smells of gas.',
      },
      { title: 'Expect aftershocks', text: 'Drop, cover and hold on for each one.' },
    ],
    entryIds: [301, 302, 303, 310, 321],
  },
  {
    id: 'tsunami',
    title: 'Tsunami',
    headline: 'Go to high ground',
    steps: [
      {
        title: 'Leave at the first sign',
        text: 'Go if you feel any earthquake near the shore, see the sea suddenly rise or fall, hear it roar or get a tsunami warning. Waves can arrive in five minutes or less.',
      },
      {
        title: 'Get out of the evacuation zone',
        text: 'If you don’t know where it ends, aim for at least 100 feet (30 m) above sea level. Walk if you can, and keep away from streams and harbors.',
      },
      {
        title: 'Can’t get out in time?',
        text: 'Climb to the fourth floor or higher of a reinforced concrete or steel building with at least ten stories.',
      },
      {
        title: 'Wait for the all clear',
        text: 'Never go to the shore to watch. Return only when Civil Defense says that your area is safe.',
      },
    ],
    link: {
      title: 'Hawaiʻi Emergency Management Agency',
      subtitle: 'Tsunami safety and evacuation zones',
      url: TSUNAMI_ZONES_URL,
    },
    entryIds: [401, 403, 405, 407, 413, 412, 410],
  },
  {
    id: 'eruption',
    title: 'Eruption',
    headline: 'Follow Civil Defense',
    steps: [
      {
        title: 'Leave if you are told to, or sooner',
        text: 'Don’t wait for an order if you see lava or new steaming cracks near your home, or notice choking fumes.',
      },
      {
        title: 'Use the announced routes',
        text: 'Take your household, pets, medicines and go bag. Stay upwind and out of low ground where you can.',
      },
      {
        title: 'If ash is falling, go indoors',
        text: 'Close windows and avoid driving. Adults who must go out should wear an N95 mask and eye protection. N95s are not recommended for children, so keep them inside.',
      },
      {
        title: 'Stay out of closed areas',
        text: 'Don’t return until officials reopen them.',
      },
    ],
    link: {
      title: 'Hawaiian Volcano Observatory',
      subtitle: 'Eruption updates and maps',
      url: HVO_URL,
    },
    entryIds: [308, 327, 307, 304],
  },
  {
    id: 'vog',
    title: 'Vog',
    headline: 'Stay in and take it easy',
    steps: [
      {
        title: 'Limit what you breathe in',
        text: 'While vog is heavy, cut back on hard outdoor activity and stay indoors with the windows closed. Masks, including N95s, don’t protect against it.',
      },
      {
        title: 'Keep indoor air clean',
        text: 'Run an air cleaner or set air conditioning to recirculate, and don’t let the room get too hot. Drink water and avoid smoke.',
      },
      {
        title: 'Look after those most at risk',
        text: 'That means children, older adults, and anyone who is pregnant or has a lung or heart condition. Keep asthma medicine at hand.',
      },
      {
        title: 'Act on symptoms',
        text: 'Contact a doctor promptly, and move to a clearer area if they continue. Call 911 for serious trouble breathing or chest pain.',
      },
    ],
    link: {
      title: 'Interagency Vog Dashboard',
      subtitle: 'Air quality, forecasts and health advice',
      url: VOG_DASHBOARD_URL,
    },
    entryIds: [1103, 1102, 1110, 1105],
  },
];
