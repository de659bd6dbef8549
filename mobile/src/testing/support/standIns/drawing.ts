import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { sizes } from '@/src/design-system/theme';
import { testIds } from '@/src/testing/testIds';

import { host } from '../host';

/** Paints what the signature pad holds, as the phone's own SVG view would. */
export const svgViewModule = {
  __esModule: true,
  default: {
    toDataURL: (_handle, _options, callback) => {
      const pad = screen.getByTestId(testIds.signaturePad);
      const [{ props }] = pad.findAll((node) => typeof node.props.d === 'string');
      const ink = `<path d="${props.d}" fill="none" stroke="black" stroke-width="${props.strokeWidth}"/>`;
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizes.phoneColumn}" height="${sizes.map}">${ink}</svg>`;
      const painting = host.sharp(Buffer.from(svg)).png().toBuffer();
      void painting.then((png) => callback(png.toString('base64')));
    },
  },
};

const SCRAWL = [
  { x: 30, y: 150 },
  { x: 90, y: 40 },
  { x: 160, y: 160 },
  { x: 260, y: 70 },
];

/** One stroke on the signature pad. */
export async function drawOnPad(points = SCRAWL) {
  await screen.findByTestId(testIds.signaturePad);
  const moves = points.map((point) => ({ ...point, state: State.ACTIVE }));
  const touch = [{ ...points[0], state: State.BEGAN }, ...moves, { ...points.at(-1), state: State.END }];
  await act(async () => fireGestureHandler(getByGestureTestId(testIds.signaturePad), touch));
}
