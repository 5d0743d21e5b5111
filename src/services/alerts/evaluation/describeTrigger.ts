import { sort } from 'd3-array';
import type { AlertEvent, AlertTrigger, TiltChange } from '../../../types/alertEvent';
import type { NoticeSummary } from '../../../types/observatory';
import type { Quake } from '../../../types/quake';
import type { Units } from '../../../types/settings';
import { formatDepth } from '../../formatting/formatDistance';
import { formatDecimal } from '../../formatting/formatNumber';
import { formatEventType, formatMagnitude, formatPlace } from '../../formatting/formatQuake';
import { formatRecentTime } from '../../formatting/formatTime';
import { VOLCANOES } from '../../geometry/volcanoes';
import { describeSwarm } from '../../quakes/describeSwarm';
import { MAX_TEXT_LENGTH } from '../log/alertEventSchema';
import { TILT_WINDOW_HOURS } from '../triggers/computeTiltChanges';

type AlertContent = Pick<AlertEvent, 'title' | 'summary' | 'quake' | 'volcanoId'>;

function describeQuake(quake: Quake, timeText: string, units: Units): AlertContent {
  const { mag, place, lat, lon, depthKm } = quake;
  const eventType = formatEventType(quake.type) ?? 'Earthquake';
  return {
    title: mag === null ? eventType : `M${formatMagnitude(mag)} ${eventType.toLowerCase()}`,
    summary: `${formatPlace(quake, units)} at ${timeText}, ${formatDepth(depthKm, units)}`,
    quake: { mag, place, lat, lon, depthKm },
  };
}

function describeTiltChange({ deltaMicrorad }: TiltChange, timeText: string): AlertContent {
  const [noun, verb] = deltaMicrorad < 0 ? ['deflation', 'fell'] : ['inflation', 'rose'];
  const amount = `${formatDecimal(Math.abs(deltaMicrorad))} µrad`;
  return {
    title: `Rapid ${noun} at ${VOLCANOES.kilauea.name}`,
    summary: `Summit tilt ${verb} ${amount} in the ${TILT_WINDOW_HOURS} hours before ${timeText}`,
  };
}

function describeNotice(notice: NoticeSummary, isNewWarning: boolean): AlertContent {
  const { volcano, phase, sentence } = notice;
  const { name } = VOLCANOES[volcano];
  const activity = phase === 'fountaining' ? `${name} is fountaining` : `Lava at ${name}`;
  const isTooLong = sentence.length > MAX_TEXT_LENGTH;
  return {
    title: isNewWarning ? `${name} raised to WARNING` : activity,
    summary: isTooLong ? `${sentence.slice(0, MAX_TEXT_LENGTH - 1)}…` : sentence,
    volcanoId: volcano,
  };
}

/** Returns what the notification and the log say about the occurrence at `occurredAt`. */
export function describeTrigger(
  trigger: AlertTrigger,
  { occurredAt, now, units }: { occurredAt: number; now: number; units: Units },
): AlertContent {
  switch (trigger.kind) {
    case 'quake':
      return describeQuake(trigger.quake, formatRecentTime(occurredAt, now), units);
    case 'swarm':
      return describeSwarm(trigger.swarm);
    case 'tilt': {
      const changes = trigger.changes.filter(({ time }) => time >= occurredAt);
      const [peakChange] = sort(changes, ({ deltaMicrorad }) => -Math.abs(deltaMicrorad));
      return describeTiltChange(peakChange, formatRecentTime(peakChange.time, now));
    }
    case 'notice':
      return describeNotice(trigger.notice, trigger.isNewWarning);
  }
}
