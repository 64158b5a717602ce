import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { CrashBoundary } from '../crash/crash-boundary';
import { CrashConsent } from '../crash/crash-consent';
import { LanguageProvider } from '../i18n/language-provider';
import { FetchCacheProvider } from '../data/fetch-cache-provider';
import { SearchRequestProvider } from '../data/search-request';
import { StoreProvider } from '../data/store-provider';
import { openUpgrade } from '../data/use-plan';
import { ThemeProvider } from '../theme/theme-provider';
import { keepFocusOnSecondClick } from '../ui/act-once';
import { ToastProvider } from '../ui/toast';
import { UnlockContext } from '../ui/unlock-context';
import { WordSheetProvider } from '../word/word-sheet-provider';
import { DraftsProvider } from '../workspace/drafts-provider';
import { Launch } from './launch';
import { RootStack } from './root-stack';

export function AppShell() {
  return (
    <GestureHandlerRootView role="main" onMouseDown={keepFocusOnSecondClick} style={styles.root}>
      <KeyboardProvider>
        <StoreProvider>
          <FetchCacheProvider>
            <LanguageProvider>
              <ThemeProvider>
                <Launch>
                  <CrashBoundary>
                    <UnlockContext value={openUpgrade}>
                      <ToastProvider>
                        <SearchRequestProvider>
                          <WordSheetProvider>
                            <DraftsProvider>
                              <RootStack />
                            </DraftsProvider>
                          </WordSheetProvider>
                        </SearchRequestProvider>
                      </ToastProvider>
                    </UnlockContext>
                  </CrashBoundary>
                  <CrashConsent />
                </Launch>
              </ThemeProvider>
            </LanguageProvider>
          </FetchCacheProvider>
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
