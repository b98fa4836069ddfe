import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { COLORS, ILLUSTRATION_COLORS, MAP_COLORS } from '@/constants/theme';

import Collie from './Collie';

const { farMeadow, nearMeadow, lightFur } = ILLUSTRATION_COLORS;
const CLOUD_OUTLINE = 'a18 18 0 0 1 22-24a24 24 0 0 1 45 2a14 14 0 0 1 8 22z';

/** Fills its parent, anchored to the bottom. The hills extend past the view box to fill any width. */
export default function MeadowScene(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 150 390 300" preserveAspectRatio="xMidYMax meet">
        <Circle cx={335} cy={190} r={34} fill={COLORS.primary} />
        <Path
          d={`M20 215${CLOUD_OUTLINE}M440 222${CLOUD_OUTLINE}M-190 232${CLOUD_OUTLINE}`}
          fill={COLORS.card}
        />
        <Path
          d="M-800 280Q-600 340-400 290T-190 300T0 300Q90 240 200 290T390 270T600 280T1200 290V460H-800Z"
          fill={farMeadow}
        />
        <Path
          d="M-800 340Q-550 320-360 355T0 350Q180 300 390 345T800 350T1200 340V460H-800Z"
          fill={nearMeadow}
        />
        <G transform="translate(195 255)">
          <Collie />
        </G>
        <G
          stroke={MAP_COLORS.outline}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect x={85} y={338} width={220} height={14} rx={7} fill={MAP_COLORS.neutralFill} />
          <Path
            d="M108 345H295"
            stroke={MAP_COLORS.wing}
            strokeWidth={10.5}
            strokeDasharray="25 25"
            strokeLinecap="butt"
          />
          <Path d="M90 280V402H38V325ZM300 280V402H352V325Z" fill={COLORS.primary} />
          <Path d="M56 330V388M73 315V388M334 330V388M317 315V388" stroke={COLORS.primaryBorder} />
          <Rect x={146} y={324} width={34} height={32} rx={15} fill={lightFur} />
          <Rect x={210} y={324} width={34} height={32} rx={15} fill={lightFur} />
          <Path d="M158 346V355M168 346V355M222 346V355M232 346V355" strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}
