import type { ReactElement } from 'react';
import { useSection } from '../../hooks/useSection';
import { DEFAULT_LINE } from '../../services/section/presetLines';
import type { Size } from '../../types/geometry';
import { SectionDrawing } from './SectionDrawing';

const SKY_HEIGHT = 18;

export function SectionThumbnail({ width, height }: Size): ReactElement | null {
  const section = useSection(DEFAULT_LINE, { width, height: height - SKY_HEIGHT });
  return section && <SectionDrawing section={section} left={0} top={SKY_HEIGHT} />;
}
