import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import AppText from './AppText';

function Cell({ cell, role, variant, color, isFirst }) {
  return (
    <View role={role} style={isFirst ? styles.firstCell : styles.cell}>
      <AppText variant={variant} color={color} isCentered={!isFirst}>
        {cell.text}
      </AppText>
      {[cell.metricText, cell.note].filter(Boolean).map((detail) => (
        <AppText key={detail} variant="caption" color={color} isCentered={!isFirst}>
          {detail}
        </AppText>
      ))}
    </View>
  );
}

function Row({ cells, backgroundColor, ...cellProps }) {
  return (
    <View accessible role="row" style={[styles.row, { backgroundColor }]}>
      {cells.map((cell, index) => (
        <Cell key={index} cell={cell} isFirst={index === 0} {...cellProps} />
      ))}
    </View>
  );
}

/** A cell is `{ text, metricText?, note? }`; `rows` is `[{ cells, isHighlighted? }]`. */
export default function Table({ headerCells, rows }) {
  const { colors } = useTheme();
  return (
    <View role="table">
      <Row
        cells={headerCells}
        role="columnheader"
        variant="detailStrong"
        backgroundColor={colors.muted}
      />
      {rows.map(({ cells, isHighlighted }) => (
        <Row
          key={cells[0].text}
          cells={cells}
          role="cell"
          variant={isHighlighted ? 'detailStrong' : 'label'}
          color={isHighlighted ? 'onPrimary' : 'text'}
          backgroundColor={isHighlighted ? colors.primary : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    marginBottom: 2,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.badge,
  },
  firstCell: { flex: 1.7 },
  cell: { flex: 1 },
});
