import { useValue } from '@legendapp/state/react';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ScrollRow } from '@/components/ScrollRow';
import { Spinner } from '@/components/Spinner';
import { TextField } from '@/components/TextField';
import type { DownloadedImage } from '@/document/searchEdits';
import { SearchResults } from '@/features/editor/panels/search/SearchResults';
import { SEARCH_KINDS } from '@/features/editor/panels/search/searchKinds';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { SearchKind } from '@/services/SearchClient';
import { MAX_QUERY_LENGTH } from '@/systems/searchSession';

/** In a shorter window the suggestions scroll away with the results. */
const MIN_TALL_WINDOW_HEIGHT = 780;

interface ImageSearchProps {
  kind: SearchKind;
  /** Receives the chosen image once it is whole in app storage. */
  onDownloaded(image: DownloadedImage): void;
}

/** The field, suggestions and results of a search. It fills a list panel. */
export function ImageSearch({ kind, onDownloaded }: ImageSearchProps): ReactNode {
  const { search } = useSystems();
  const [session] = useState(() => search.createSession(kind));
  const state = useValue(session.state$);
  const [text, setText] = useState('');
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isShort = useWindowLayout().height < MIN_TALL_WINDOW_HEIGHT || isKeyboardOpen;
  const { fieldLabel, suggestions } = SEARCH_KINDS[kind];

  useEffect(() => {
    session.refreshResults();
    return session.cancelSearch;
  }, [session]);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    session.scheduleSearch(nextText);
  }

  function submitText(nextText: string): void {
    setText(nextText);
    session.submitSearch(nextText);
  }

  function toggleSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    submitText(suggestion === text ? '' : suggestion);
  }

  const suggestionRow = !isKeyboardOpen && (
    <ScrollRow role="radiogroup" aria-label="Suggestions">
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === text}
          onPress={() => toggleSuggestion(suggestion)}
        />
      ))}
    </ScrollRow>
  );

  return (
    <>
      <TextField
        icon={Search}
        label={fieldLabel}
        placeholder={fieldLabel}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          <>
            {state.isLoading && state.results.length === 0 && <Spinner />}
            {text !== '' && (
              <IconButton
                icon={X}
                iconSize={18}
                label="Clear search"
                color="content-muted"
                className="-my-px -mr-3"
                onPress={() => submitText('')}
              />
            )}
          </>
        }
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitText(text)}
      />
      {!isShort && suggestionRow}
      <View className="-mx-4 -mt-1 flex-1">
        <SearchResults
          kind={kind}
          state={state}
          isShort={isShort}
          leadingContent={isShort && suggestionRow}
          onRetry={session.refreshResults}
          onClear={() => submitText('')}
          onDownloaded={onDownloaded}
        />
      </View>
    </>
  );
}
