import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RULE_TYPE_ICONS } from '../../components/alerts/ruleTypeIcons';
import { MagnitudeBadge } from '../../components/quakes/MagnitudeBadge';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useOpenAlertEvent } from '../../hooks/alerts/useOpenAlertEvent';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { formatDepth } from '../../services/formatting/formatDistance';
import { describeMagnitude, formatPlace } from '../../services/formatting/formatQuake';
import { formatAge } from '../../services/formatting/formatTime';
import type { AlertDelivery, AlertEvent } from '../../types/alertEvent';

const DELIVERY_NOTES: Record<AlertDelivery, string | null> = {
  notified: null,
  summarized: 'in a silent summary',
  quietHours: 'silenced by quiet hours',
  late: 'found too late to notify',
  failed: 'couldn’t be delivered',
};

const EVENT_ICONS = {
  quake: RULE_TYPE_ICONS.mag,
  swarm: RULE_TYPE_ICONS.swarm,
  tilt: RULE_TYPE_ICONS.tilt,
  notice: RULE_TYPE_ICONS.fountain,
};

export function AlertEventRow({ event }: { event: AlertEvent }): ReactElement {
  const { colors } = useTheme();
  const { units } = useSettings();
  const openAlertEvent = useOpenAlertEvent();
  const age = formatAge(event.occurredAt, useNow());
  const note = DELIVERY_NOTES[event.delivery];

  if (event.quake) {
    const title = formatPlace(event.quake, units);
    const subtitle = `${age} · ${note ?? formatDepth(event.quake.depthKm, units)}`;
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        label={`${describeMagnitude(event.quake.mag)}, ${title}, ${subtitle}`}
        leading={<MagnitudeBadge mag={event.quake.mag} />}
        onPress={() => openAlertEvent(event)}
      />
    );
  }
  return (
    <ListRow
      title={event.title}
      subtitle={[age, note, event.summary].filter((part) => part !== null).join(' · ')}
      leading={
        <View style={[styles.badge, { backgroundColor: colors.surfaceRaised }]}>
          <Icon icon={EVENT_ICONS[event.kind]} color="data" />
        </View>
      }
      onPress={() => openAlertEvent(event)}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: 14,
  },
});
