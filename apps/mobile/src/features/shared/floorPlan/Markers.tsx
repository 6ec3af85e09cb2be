import { memo, useSyncExternalStore, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { colors, fonts, tones } from '../../../theme';
import type { CameraRig } from './CameraRig';
import { fitLabel, inPatch, isCrowded, isWithin, markerPath, markerSize, patchFor, tablesToLabel } from './drawing';
import type { PlacedTable, Stage } from './geometry';
import { MarkTag, type Mark } from './Pins';

const LOOKS = {
  taken: { fill: colors.navyRaised, edge: colors.navyRaised, text: colors.white },
  free: { fill: colors.panel, edge: colors.outline, text: colors.textSoft },
  marked: { fill: tones.accent.ground, edge: tones.accent.mark, text: tones.accent.text },
} as const;

/** Each tag is a view of its own. Beyond this many, marked tables are drawn with the rest, in another look. */
const MAX_TAGS = 150;

interface Props {
  rig: CameraRig;
  stage: Stage;
  tables: PlacedTable[];
  taken: ReadonlySet<string>;
  marks: Mark[];
}

/**
 * Drawn at the size it has on screen, and shrunk by the camera's zoom inside the plan that the camera magnifies.
 * At rest the two cancel, so labels are sharp at any zoom while the SVG stays about as large as the viewport.
 */
export const Markers = memo(function Markers({ rig, stage, tables, taken, marks }: Props): ReactElement {
  const camera = useSyncExternalStore(rig.subscribe, rig.getDrawn);
  const patch = patchFor(camera, stage, PixelRatio.get());
  const { width, height } = patch;
  const centreOf = (table: PlacedTable) => inPatch(table, patch, camera, stage);
  const size = markerSize(camera, stage);
  const corner = Math.min(4, size.width / 5);
  const inner = { width: size.width - 2 * corner, height: size.height - 2 * corner };
  const nearby = marks.map((mark) => ({ mark, ...centreOf(mark.table) })).filter((at) => isWithin(at, patch));
  const tags = nearby.length > MAX_TAGS ? [] : nearby;
  const tagged = new Set(tags.map(({ mark }) => mark.table.id));
  const marked = new Set(marks.map(({ table }) => table.id));
  const drawn = tables.filter((table) => !tagged.has(table.id) && isWithin(centreOf(table), patch));
  const lookOf = ({ id, label }: PlacedTable) =>
    marked.has(id) ? LOOKS.marked : taken.has(label) ? LOOKS.taken : LOOKS.free;
  const transform = [{ scale: 1 / camera.zoom }, { translateX: patch.left }, { translateY: patch.top }];

  return (
    <View style={[styles.layer, { width, height, transform }]}>
      <Svg aria-hidden width={width} height={height}>
        {[LOOKS.free, LOOKS.taken, LOOKS.marked].map((look) => {
          const path = markerPath(drawn.filter((table) => lookOf(table) === look).map(centreOf), inner);
          return (
            <G key={look.fill} strokeLinejoin="round">
              <Path d={path} fill={look.edge} stroke={look.edge} strokeWidth={2 * corner} />
              {look.edge !== look.fill && (
                <Path d={path} fill={look.fill} stroke={look.fill} strokeWidth={Math.max(0, 2 * corner - 2)} />
              )}
            </G>
          );
        })}
        <G fontFamily={fonts.medium} textAnchor="middle">
          {tablesToLabel(drawn, camera, stage).map((table) => {
            const label = fitLabel(table.label, size.width);
            if (!label) return null;
            const { x, y } = centreOf(table);
            return (
              <SvgText
                key={table.id}
                x={x}
                y={y + label.fontSize * 0.36}
                fontSize={label.fontSize}
                fill={lookOf(table).text}
              >
                {label.text}
              </SvgText>
            );
          })}
        </G>
      </Svg>
      {tags.map((tag) => (
        <MarkTag key={tag.mark.table.id} mark={tag.mark} at={tag} marker={size} crowded={isCrowded(tag, tags)} />
      ))}
    </View>
  );
});

/** In a browser, this keeps the drawing as a picture of its own, which a gesture moves without painting it again. */
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', ...OWN_LAYER },
});
