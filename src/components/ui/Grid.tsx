import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const HALF_GAP = 5;

/** Equally wide columns. A child with `flexGrow: 1` takes its row's height. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  // Rounding down keeps three thirds from exceeding the row and wrapping.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
