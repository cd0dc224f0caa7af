import {useId} from 'react';
import Svg, {ClipPath, Defs, G, Rect} from 'react-native-svg';
import {usePalette, type Tone} from '../../../theme';

interface ShareBarProps {
  parts: readonly {value: number; tone: Tone}[];
  /** The value that fills the whole width. */
  whole: number;
  height?: number;
}

/** Parts of a whole, side by side. Decorative: say its figures beside it. */
export function ShareBar({parts, whole, height = 10}: ShareBarProps) {
  const palette = usePalette();
  const clip = `share${useId().replace(/\W/g, '')}`;
  const percent = (value: number) => `${(100 * value) / Math.max(1, whole)}%`;
  let reached = 0;
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Defs>
        <ClipPath id={clip}>
          <Rect width="100%" height={height} rx={height / 2} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clip})`}>
        <Rect width="100%" height={height} fill={palette.sunken} />
        {parts.map(({value, tone}, index) => {
          reached += value;
          return (
            value > 0 && (
              <Rect
                key={index}
                x={percent(reached - value)}
                width={percent(value)}
                height={height}
                fill={palette[tone]}
              />
            )
          );
        })}
      </G>
    </Svg>
  );
}
