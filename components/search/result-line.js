import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';
import { SenseChips } from '../results/sense-chips';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { ChipStrip } from '../ui/chip-strip';
import { EmptyGroup, GroupHeading } from './group-lines';
import { RULE_WIDTH } from './lay-out-lines';
import { ResultCell } from './result-cell';

/** One ruled line of the list. */
export function ResultLine({ line, search, scale, actions }) {
  const styles = useStyles();
  const { kind, type, height, columns, rows } = line;
  if (kind === 'words') return <WordsLine {...{ rows, columns, height, scale, actions }} />;
  return (
    <View style={[styles.line, styles[kind], { height }]}>
      {kind === 'heading' && <GroupHeading type={type} shown={line.shown} total={line.total} />}
      {kind === 'empty' && <EmptyGroup hidden={search.hidden[type]} onClear={actions.clearFilters} />}
      {kind === 'senses' && (
        <ChipStrip style={styles.strip}>
          <SenseChips search={search} />
        </ChipStrip>
      )}
    </View>
  );
}

// Every reply brings new row objects, most of them equal to the old.
const WordsLine = memo(function WordsLine({ rows, columns, height, scale, actions }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, { height }]}>
      {rows.map((row) => (
        <ResultCell key={row.word} row={row} scale={scale} actions={actions} />
      ))}
      {rows.length < columns && <View style={{ width: `${100 - (100 * rows.length) / columns}%` }} />}
    </View>
  );
}, isEqual);

const useStyles = createStyles(({ colours }) => ({
  // Containment lets a browser skip the lines that are out of view.
  line: { flexDirection: 'row', borderBottomWidth: RULE_WIDTH, borderColor: colours.rule, contain: 'strict' },
  heading: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg, backgroundColor: colours.surface },
  empty: { alignItems: 'center', paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  strip: { flex: 1 },
}));
