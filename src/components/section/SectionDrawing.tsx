import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { Section } from '../../services/section/buildSection';
import { DEPTH_STOPS, MAX_SCALE_DEPTH_KM } from '../../styles/depthScale';
import { ROCK_COLORS, SURFACE_COLORS } from '../../styles/sectionColors';

/** Dashes over a dark casing, which keeps them visible across a dense cluster. */
function Outlines({ geology }: Pick<Section, 'geology'>): ReactElement {
  const { boundary, mantle } = ROCK_COLORS;
  const path = geology.bodies + geology.decollements;
  return (
    <>
      <Path d={geology.bodies} fill={boundary} fillOpacity={0.05} />
      <Path d={path} fill="none" stroke={mantle} strokeOpacity={0.55} strokeWidth={1.5} />
      <Path d={path} fill="none" stroke={boundary} strokeOpacity={0.7} strokeDasharray="3 3" />
    </>
  );
}

interface SectionDrawingProps {
  section: Section;
  /** The position of the plot's origin in the parent view. */
  left: number;
  top: number;
  hasOutlines?: boolean;
}

/** The layers, quakes and outlines of a section, clipped at the plot's sides and bottom. */
export const SectionDrawing = memo(function SectionDrawing({
  section: { layout, geology, hypocenterLayers, epicenterLayers },
  left,
  top,
  hasOutlines = false,
}: SectionDrawingProps): ReactElement {
  const { name: themeName, colors } = useTheme();
  const gradientId = useId();
  const { width } = layout.size;
  const height = top + layout.size.height;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 ${-top} ${width} ${height}`}
      style={[styles.drawing, { left }]}
    >
      <Defs>
        {/* Color depends only on y, so one gradient colors every dot of a path. */}
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={layout.getPoint(0, 0).y}
          y2={layout.getPoint(0, MAX_SCALE_DEPTH_KM).y}
        >
          {DEPTH_STOPS.map(({ depthKm, color }) => (
            <Stop key={depthKm} offset={depthKm / MAX_SCALE_DEPTH_KM} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={geology.ocean} fill={SURFACE_COLORS[themeName].ocean} />
      <Path d={geology.mantle} fill={ROCK_COLORS.mantle} />
      <Path d={geology.crust} fill={ROCK_COLORS.crust} />
      <Path d={geology.edifice} fill={ROCK_COLORS.edifice} />
      <Path d={geology.moho} fill="none" stroke={ROCK_COLORS.boundary} strokeOpacity={0.1} />
      {epicenterLayers.map(({ path, opacity }, layerIndex) => (
        <Path key={layerIndex} d={path} stroke={colors.text} strokeOpacity={opacity} />
      ))}
      <Path
        d={geology.surface}
        fill="none"
        stroke={SURFACE_COLORS[themeName].profile}
        strokeWidth={1.5}
      />
      {hypocenterLayers.map(({ path, opacity }, layerIndex) => (
        <Path key={layerIndex} d={path} fill={`url(#${gradientId})`} fillOpacity={opacity} />
      ))}
      {hasOutlines && <Outlines geology={geology} />}
    </Svg>
  );
});

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: 0 },
});
