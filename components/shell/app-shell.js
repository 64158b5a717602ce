import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { CrashBoundary } from '../crash/crash-boundary';
import { CrashConsent } from '../crash/crash-consent';
import { LanguageProvider } from '../i18n/language-provider';
import { QueryProvider } from '../search/query-provider';
import { SearchRequestProvider } from '../search/search-request';
import { StoreProvider } from '../store/store-provider';
import { ThemeProvider } from '../theme/theme-provider';
import { ToastProvider } from '../ui/toast';
import { WordSheetProvider } from '../word/word-sheet-provider';
import { DraftsProvider } from '../workspace/drafts-provider';
import { Launch } from './launch';
import { RootStack } from './root-stack';

export function AppShell() {
  return (
    <GestureHandlerRootView role="main" style={styles.root}>
      <KeyboardProvider>
        <StoreProvider>
          <QueryProvider>
            <LanguageProvider>
              <ThemeProvider>
                <Launch>
                  <CrashBoundary>
                    <ToastProvider>
                      <SearchRequestProvider>
                        <WordSheetProvider>
                          <DraftsProvider>
                            <RootStack />
                          </DraftsProvider>
                        </WordSheetProvider>
                      </SearchRequestProvider>
                    </ToastProvider>
                  </CrashBoundary>
                  <CrashConsent />
                </Launch>
              </ThemeProvider>
            </LanguageProvider>
          </QueryProvider>
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
