import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../../src/App';
import { AppText } from '../../src/components/AppText';
import { colors, spacing } from '../../src/theme/tokens';
import { PreviewControls } from './PreviewControls';

const MIN_WIDE_WINDOW_WIDTH = 800;
const LOCK_TIMEOUT_MS = 1000;

/** SQLite's browser storage admits one tab. Returns null until it is known whether this is it. */
function useIsOnlyTab() {
  const [isOnlyTab, setIsOnlyTab] = useState(null);
  useEffect(() => {
    // The timeout lets the previous page release the lock after a reload.
    navigator.locks
      .request('keepup-preview', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        setIsOnlyTab(true);
        // The lock is held until this promise settles, which is when the page closes.
        return new Promise(() => {});
      })
      .catch(() => setIsOnlyTab(false));
  }, []);
  return isOnlyTab;
}

export function PreviewPage({ preview }) {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const isOnlyTab = useIsOnlyTab();

  if (isOnlyTab === false) {
    return (
      <View style={styles.page}>
        <AppText isCentered style={styles.notice}>
          The preview is already open in another tab. Close that tab, then reload this one.
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.page}>
      <View style={isWide ? styles.phone : styles.fullScreen}>
        {isOnlyTab && <App services={preview.services} />}
      </View>
      {isWide && <PreviewControls preview={preview} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    backgroundColor: '#04070F',
  },
  notice: { fontFamily: 'sans-serif', padding: spacing.xl },
  fullScreen: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  phone: {
    width: 392,
    height: 846,
    maxHeight: '96%',
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
});
