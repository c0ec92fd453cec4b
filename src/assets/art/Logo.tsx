import Svg, { Path } from 'react-native-svg';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path
        fill="#F0313F"
        d="M24 4C36 16 50 21 60 28c7 5 11 11 13 18l-3 23c1 11-4 20-12 27H8c2-17 8-30 17-42L10 43l18-1L13 24l21 6z"
      />
      <Path fill="#B3121F" d="M25 54C16 66 10 79 8 96h50C40 90 27 76 25 54z" />
      <Path fill="#16090A" d="M73 45 49 41c0 9 3 15 9 20l1 22c7-3 11-8 12-15z" />
      <Path fill="#FFC23C" d="M72 45c10 2 18 8 23 16l-31-3z" />
      <Path fill="#F29A1F" d="m64 58 29 4c-7 4-14 7-23 8z" />
      <Path fill="#FFFFFF" d="m54 45.5 11 2c-2 5-10 5-11-2z" />
    </Svg>
  );
}
