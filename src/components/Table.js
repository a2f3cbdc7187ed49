import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../hooks/useIsLargeText';
import { radii, spacing, useTheme } from '../theme';
import AppText from './AppText';

const getCellDetails = ({ metricText, note }) => [metricText, note].filter(Boolean);

/** Returns one line per cell, in which the cell follows the name of its column. */
function describeCells(cells, headerCells) {
  return cells.map((cell, index) => {
    const cellText = [cell.text, ...getCellDetails(cell)].join(', ');
    return `${headerCells[index].text}: ${cellText}`;
  });
}

function Cells({ cells, role, variant, color }) {
  return cells.map((cell, index) => (
    <View key={index} role={role} style={index === 0 ? styles.firstCell : styles.cell}>
      <AppText variant={variant} color={color} isCentered={index > 0}>
        {cell.text}
      </AppText>
      {getCellDetails(cell).map((detail) => (
        <AppText key={detail} variant="caption" color={color} isCentered={index > 0}>
          {detail}
        </AppText>
      ))}
    </View>
  ));
}

function Row({ cells, headerCells, isHighlighted, isStacked }) {
  const { colors } = useTheme();
  const description = describeCells(cells, headerCells).join('\n');
  const variant = isHighlighted ? 'detailStrong' : 'label';
  const color = isHighlighted ? 'onPrimary' : 'text';

  return (
    <View
      accessible
      role="row"
      aria-label={description}
      style={[
        styles.row,
        isStacked && { backgroundColor: colors.muted },
        isHighlighted && { backgroundColor: colors.primary },
      ]}
    >
      {isStacked ? (
        <AppText role="cell" variant={variant} color={color} style={styles.cell}>
          {description}
        </AppText>
      ) : (
        <Cells cells={cells} role="cell" variant={variant} color={color} />
      )}
    </View>
  );
}

/**
 * A cell is `{ text, metricText?, note? }`; `rows` is `[{ cells, isHighlighted? }]`. In large text
 * the cells are stacked, because a column would break a number across lines.
 */
export default function Table({ headerCells, rows }) {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  return (
    <View role="table">
      {!isStacked && (
        <View accessible role="row" style={[styles.row, { backgroundColor: colors.muted }]}>
          <Cells cells={headerCells} role="columnheader" variant="detailStrong" />
        </View>
      )}
      {rows.map((row) => (
        <Row key={row.cells[0].text} headerCells={headerCells} isStacked={isStacked} {...row} />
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
