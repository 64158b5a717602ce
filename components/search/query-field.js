import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { MAX_QUERY_LENGTH } from '../../api/text/clean-query.js';
import { selectRecentQueries } from '../../api/store/history.js';
import { SPACE } from '../theme/tokens';
import { Chip } from '../ui/chip';
import { ChipStrip } from '../ui/chip-strip';
import { TextField } from '../ui/text-field';
import { SearchAhead } from './search-ahead';
import { useSearchRequest, useSubmitSearch } from '../data/search-request';
import { SearchTools } from './search-tools';

const NO_QUERIES = [];

/** The field, and under it either recent searches or the tools. They share a line, so typing never moves the results. */
export function QueryField() {
  const { t } = useTranslation();
  const request = useSearchRequest();
  const submit = useSubmitSearch();
  const input = useRef(null);
  const [edit, setEdit] = useState(null);

  const isEdited = edit?.request === request;
  const text = isEdited ? edit.text : request.text;
  const error = isEdited ? null : request.error;
  const isChoosing = isEdited || !request.query;
  const recent = useSelector((state) => (isChoosing ? selectRecentQueries(state, text) : NO_QUERIES), shallowEqual);

  function clear() {
    setEdit({ request, text: '' });
    input.current.focus();
  }

  function repeat(query) {
    input.current.blur();
    submit(query);
  }

  return (
    <>
      <TextField
        ref={input}
        label={t('search:field')}
        icon="search"
        variant="subtitle"
        value={text}
        error={error && t(`search:errors.${error}`, { max: MAX_QUERY_LENGTH })}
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
      {isEdited && <SearchAhead text={text} />}
      {recent.length === 0 ? (
        <SearchTools />
      ) : (
        <ChipStrip role="group" aria-label={t('search:recent')}>
          {recent.map((query) => (
            <Chip
              key={query}
              icon="time-outline"
              title={query}
              label={t('search:searchAgain', { query })}
              onPress={() => repeat(query)}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.lg, marginTop: SPACE.md, marginBottom: SPACE.xs },
});
