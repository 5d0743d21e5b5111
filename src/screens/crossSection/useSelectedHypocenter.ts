import { selectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { useIsPreview } from '../../hooks/useIsPreview';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import type { Section } from '../../services/section/buildSection';
import { locateQuake } from '../../services/section/createSectionLayout';
import type { Point } from '../../types/geometry';
import type { Quake } from '../../types/quake';

/** Returns the selected quake and its position, or null if `section` does not display it. */
export function useSelectedHypocenter(
  section: Section | null,
): { quake: Quake; point: Point } | null {
  const isPreview = useIsPreview();
  const quake = useVisibleAtomValue(selectedQuakeAtom);
  if (isPreview || section === null || quake?.sourceId !== section.catalog.sourceId) return null;
  const point = locateQuake(section.layout, quake);
  return point && { quake, point };
}
