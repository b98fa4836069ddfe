import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS, MAP_COLORS } from '@/constants/theme';

const { darkFur, lightFur, innerEar, pupil, tongue } = ILLUSTRATION_COLORS;

type Props = { isHeadTilted?: boolean };

/** An SVG group with the face at the origin. It spans x -72 to 80 and y -76 to 140. */
export default function Collie({ isHeadTilted = false }: Props): ReactElement {
  return (
    <G stroke={MAP_COLORS.outline} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-44 40Q-58 100-46 140H46Q58 100 44 40Z" fill={darkFur} />
      <Path d="M-26 45Q-34 100 0 132Q34 100 26 45Z" fill={lightFur} stroke="none" />
      <G transform={`rotate(${isHeadTilted ? -13 : 0} 0 30)`}>
        <Path d="M-56-8Q-72-50-52-76Q-28-66-18-46ZM56-8Q72-40 58-64Q32-66 18-46Z" fill={darkFur} />
        <Path d="M-52-30Q-58-48-49-61Q-38-54-34-45Z" fill={innerEar} stroke="none" />
        <Path
          d="M0-54C44-54 60-20 64 14C60 46 30 60 0 60S-60 46-64 14C-60-20-44-54 0-54Z"
          fill={darkFur}
        />
        <Path d="M44-64Q70-72 80-38Q58-38 44-64Z" fill={darkFur} />
        <G stroke="none">
          <Path d="M-8-52Q-6-10-26 10Q-44 44 0 58Q44 44 26 10Q6-10 8-52Z" fill={lightFur} />
          <Circle cx={-29} cy={-8} r={10} fill={lightFur} />
          <Circle cx={29} cy={-8} r={10} fill={lightFur} />
          <Circle cx={-28} cy={-8} r={7.5} fill={pupil} />
          <Circle cx={28} cy={-8} r={7.5} fill={pupil} />
          <Circle cx={-25} cy={-11} r={2.6} fill={lightFur} />
          <Circle cx={31} cy={-11} r={2.6} fill={lightFur} />
        </G>
        {!isHeadTilted && (
          <Path d="M-9 35V46a9 9 0 0 0 18 0V35L0 30Z" fill={tongue} strokeWidth={2.5} />
        )}
        <Path d="M-9 13Q0 9 9 13Q7 22 0 23Q-7 22-9 13Z" fill={MAP_COLORS.outline} />
        <Path d="M-18 30Q-8 40 0 28Q8 40 18 30M0 22V28" fill="none" strokeWidth={2.5} />
      </G>
    </G>
  );
}
