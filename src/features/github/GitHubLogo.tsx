import Svg, { Path } from 'react-native-svg';

const LOGO_PATH =
  'M12 1a11 11 0 0 0-3 21.6v-2.4c-2.9.6-3.6-1.3-4.1-2.2-.3-.6-1.3-1.2-.6-1.3 1.7-.1 1.6 2.8 4.7 1.7.1-.7.4-1.2.7-1.5C7 16.6 5 15.4 5 11.6c0-1.2.4-2.2 1.1-3-.3-.9-.3-2 .1-2.9 1-.1 2 .4 3 1.1' +
  'a10.5 10.5 0 0 1 5.6 0c1-.7 2-1.2 3-1.1.4.9.4 2 .1 2.9.7.8 1.1 1.8 1.1 3 0 3.8-2 5-4.7 5.3.4.4.7 1.1.7 2v3.7A11 11 0 0 0 12 1Z';

export function GitHubLogo({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={LOGO_PATH} fill={color} />
    </Svg>
  );
}
