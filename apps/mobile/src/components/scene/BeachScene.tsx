import { Canvas, LinearGradient, Path, Rect, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { Parasol } from './Parasol';
import { isOvercast, selectScenePalette, type SceneState } from './sceneState';
import { Shore } from './Shore';
import { Cloud, Moon, Stars, Sun } from './SkyObjects';

interface BeachSceneProps {
  scene: SceneState;
  width: number;
  height: number;
  horizonY: number;
  /** Height of the sun above the horizon at noon. */
  arcHeight: number;
  /** Size of the drawn objects; 1 suits Home's header. */
  scale?: number;
  /** Height over which the sand fades into the screen's background. */
  fadeHeight?: number;
  hasParasol?: boolean;
  /** Further Skia nodes, drawn on top. */
  children?: ReactNode;
}

const MOON_PROGRESS = 0.78;

export function BeachScene({
  scene,
  width,
  height,
  horizonY,
  arcHeight,
  scale = 1,
  fadeHeight = 0,
  hasParasol = true,
  children,
}: BeachSceneProps) {
  const { colors, isNight } = useTheme();
  const palette = selectScenePalette(scene, isNight);
  const isSunUp = scene.phase !== 'night';
  const isSkyVisible = !isOvercast(scene);
  const isRaining = scene.weather === 'rain' || scene.weather === 'thunderstorm';
  const progress = isSunUp ? scene.sunProgress : MOON_PROGRESS;
  const discX = width * (0.36 + 0.52 * progress);
  const discY = horizonY - arcHeight * Math.sqrt(Math.max(0, Math.sin(Math.PI * progress)));
  const cloudProps = { color: palette.cloud, rainColor: isRaining ? palette.rain : undefined };

  return (
    <Canvas aria-hidden style={{ width, height }}>
      <Rect x={0} y={0} width={width} height={horizonY + 1}>
        <LinearGradient
          start={vec(0, 0)}
          end={vec(0, horizonY)}
          colors={[palette.skyTop, palette.skyBottom]}
        />
      </Rect>
      {isSkyVisible && !isSunUp && <Stars width={width} height={horizonY - 16 * scale} />}
      {isSkyVisible && isSunUp && (
        <Sun x={discX} y={discY} radius={19 * scale} glowOpacity={isNight ? 0.25 : 0.7} />
      )}
      {isSkyVisible && !isSunUp && <Moon x={discX} y={discY} radius={14 * scale} />}
      {scene.weather === 'partlyCloudy' && (
        <Cloud x={discX + 20 * scale} y={discY + 9 * scale} scale={0.8 * scale} {...cloudProps} />
      )}
      {!isSkyVisible && (
        <>
          <Cloud
            x={width * 0.47}
            y={horizonY - arcHeight * 0.75}
            scale={0.7 * scale}
            {...cloudProps}
          />
          <Cloud
            x={width * 0.74}
            y={horizonY - arcHeight * 0.9}
            scale={scale}
            hasLightning={scene.weather === 'thunderstorm'}
            {...cloudProps}
          />
        </>
      )}
      <Shore
        width={width}
        height={height}
        horizonY={horizonY}
        scale={scale}
        tideLevel={scene.tideLevel}
        palette={palette}
      />
      {isSkyVisible && (
        <Path
          path="M-22 5 H22 M-12 10 H12"
          style="stroke"
          strokeWidth={1.6}
          strokeCap="round"
          color={palette.glint}
          transform={[{ translateX: discX }, { translateY: horizonY }, { scale }]}
        />
      )}
      <Rect x={0} y={height - fadeHeight} width={width} height={fadeHeight}>
        <LinearGradient
          start={vec(0, height - fadeHeight)}
          end={vec(0, height)}
          colors={[applyOpacity(colors.background, 0), colors.background]}
        />
      </Rect>
      {hasParasol && isSunUp && !isRaining && (
        <Parasol x={width * 0.22} y={horizonY + 50 * scale} scale={scale} />
      )}
      {children}
    </Canvas>
  );
}
