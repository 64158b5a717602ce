import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectRecentQueries } from '../../api/store/history.js';
import { MAX_QUERY_LENGTH } from '../../api/text/clean-query.js';
import { useSearchRequest, useSubmitSearch } from '../data/search-request';
import { SPACE } from '../theme/tokens';
import { Chip } from '../ui/chip';
import { ChipStrip } from '../ui/chip-strip';
import { IconButton } from '../ui/icon-button';
import { TextField } from '../ui/text-field';
import { SearchTools } from './search-tools';
import { useSharedLine } from './use-shared-line';

const NO_QUERIES = [];

/**
 * The field between Back and the query's definition. Under it are recent searches or else the tools, which share a
 * line so that typing never moves the results.
 */
export const QueryField = memo(function QueryField({ query, onDefine, onFilter }) {
  const { t } = useTranslation('search');
  const request = useSearchRequest();
  const { refusal, behind, goTo } = request;
  const submit = useSubmitSearch();
  const shared = useSharedLine();
  const input = useRef(null);
  const [edit, setEdit] = useState(null);

  const isEdited = edit?.request === request;
  const text = isEdited ? edit.text : (refusal?.text ?? query ?? '');
  const error = isEdited ? null : refusal?.error;
  const isChoosing = isEdited || !query;
  const recent = useSelector((state) => (isChoosing ? selectRecentQueries(state, text) : NO_QUERIES), shallowEqual);

  function clear() {
    setEdit({ request, text: '' });
    input.current.focus();
  }

  function repeat(recentQuery) {
    input.current.blur();
    submit(recentQuery);
  }

  const stripStyle = shared.part && [shared.part, styles.besideField];
  const canDefine = Boolean(query) && !refusal;
  return (
    <View style={shared.line}>
      <View style={[styles.bar, shared.part, behind && styles.afterButton, canDefine && styles.beforeButton]}>
        {behind && (
          <IconButton
            icon="arrow-back"
            size={24}
            tone="text"
            label={t('backTo', { query: behind.opened.current().query })}
            onPress={() => goTo(behind.id)}
            style={styles.button}
          />
        )}
        <TextField
          ref={input}
          label={t('field')}
          placeholder={t('fieldHint')}
          icon="search"
          variant="subtitle"
          value={text}
          error={error && t(`errors.${error}`, { max: MAX_QUERY_LENGTH })}
          onChangeText={(typed) => setEdit({ request, text: typed })}
          onSubmitEditing={() => submit(text)}
          onClear={clear}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          selectTextOnFocus
          style={styles.field}
        />
        {canDefine && (
          <IconButton
            icon="book-outline"
            size={22}
            tone="accent"
            label={t('define', { query })}
            onPress={onDefine}
            style={styles.button}
          />
        )}
      </View>
      {recent.length === 0 ? (
        !refusal && <SearchTools onFilter={onFilter} style={stripStyle} />
      ) : (
        <ChipStrip role="group" aria-label={t('recent')} style={stripStyle}>
          {recent.map((recentQuery) => (
            <Chip
              key={recentQuery}
              icon="time-outline"
              title={recentQuery}
              label={t('searchAgain', { query: recentQuery })}
              onPress={() => repeat(recentQuery)}
            />
          ))}
        </ChipStrip>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  afterButton: { paddingLeft: SPACE.xs },
  beforeButton: { paddingRight: SPACE.xs },
  button: { marginTop: 1 },
  besideField: { marginTop: SPACE.sm },
  field: { flex: 1 },
});
