import { useState } from 'react';
import { useServices } from '../../hooks/DependencyContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import { useShowToast } from '../../hooks/useShowToast';
import { computeBoundingBox } from '../../services/geometry/boundingBox';
import { REGION_VIEWPORTS } from '../../services/geometry/regionViewports';
import type { BoundingBox, Coordinates } from '../../types/geometry';
import type { LocationResult } from '../../types/services';

const PIN_MARGIN_DEGREES = 0.3;

type LocationStatus = LocationResult['status'] | 'idle' | 'pending';

interface HomePointDraft {
  pin: Coordinates | null;
  viewport: BoundingBox;
  locationStatus: LocationStatus;
  setPin: (pin: Coordinates) => void;
  locatePin: () => Promise<void>;
  savePin: () => Promise<void>;
  removeHomePoint: () => Promise<void>;
}

function getPinViewport(pin: Coordinates | null): BoundingBox {
  return pin ? computeBoundingBox([pin], PIN_MARGIN_DEGREES) : REGION_VIEWPORTS.bigIsland;
}

/** Holds the pin until the user saves it as the home point. */
export function useHomePointDraft(): HomePointDraft {
  const navigation = useAppNavigation();
  const { requestLocation } = useServices();
  const { homePoint } = useSettings();
  const saveSettings = useSaveSettings();
  const showToast = useShowToast();
  const [pin, setPin] = useState(homePoint);
  const [viewport, setViewport] = useState(() => getPinViewport(homePoint));
  const [locationStatus, setLocationStatus] = useState<LocationStatus>('idle');

  async function locatePin(): Promise<void> {
    setLocationStatus('pending');
    const result = await requestLocation();
    setLocationStatus(result.status);
    if (result.status !== 'granted') return;
    setPin(result.coordinates);
    setViewport(getPinViewport(result.coordinates));
  }

  async function savePin(): Promise<void> {
    if (!(await saveSettings({ homePoint: pin }))) return;
    showToast({ message: 'Home point saved' });
    navigation.goBack();
  }

  async function removeHomePoint(): Promise<void> {
    if (!(await saveSettings({ homePoint: null }))) return;
    showToast({
      message: 'Home point removed',
      action: { label: 'Undo', onPress: () => void saveSettings({ homePoint }) },
    });
    navigation.goBack();
  }

  return { pin, viewport, locationStatus, setPin, locatePin, savePin, removeHomePoint };
}
