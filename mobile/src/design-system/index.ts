export { AppText } from './AppText';
export { Icon, IconDisc, type IconName } from './Icon';
export { Column, Inline } from './layout';
export {
  colors,
  gaps,
  opacities,
  radii,
  shadows,
  sizes,
  textStyles,
  tones,
  type ColorRole,
  type Gap,
  type TextRole,
  type Tone,
} from './theme';
