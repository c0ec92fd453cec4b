import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fonts } from '../../styles';

const VIEW_WIDTH = 184;
const VIEW_HEIGHT = 160;

/** A home jersey with `text` on the chest. */
export function Jersey({ text, height }: { text: string; height: number }) {
  const fontSize = height * (text.length > 2 ? 0.36 : 0.52);
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path d="M62 2q30 8 60 0l-8 30H70z" fill="#6E0A1A" />
        <Path
          d="M62 2q30 42 60 0l42 17 20 46-31 15-9-17v93q-52 8-104 0V63l-9 17L0 65l20-46z"
          fill="#C8102E"
        />
        <Path d="M144 63q-6 56-24 96l24-3zM40 63q2 50 10 94l-10-1z" fill="#000000" opacity={0.14} />
        <Path
          d="M40 63q4-28-4-50M144 63q-4-28 4-50"
          fill="none"
          stroke="#000000"
          strokeWidth={1.5}
          opacity={0.18}
        />
        <Path
          d="M3 58l3-7 31 16-3 7zM181 58l-3-7-31 16 3 7zM62 2q30 42 60 0l6 2.4q-36 51-72 0z"
          fill="#FFFFFF"
        />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.text, { top: height * 0.24, fontSize, lineHeight: height * 0.62 }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    left: 0,
    right: 0,
    color: '#FFFFFF',
    fontFamily: fonts.condensedExtraBold,
    textAlign: 'center',
  },
});
