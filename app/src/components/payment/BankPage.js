import { useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import { WebView } from '../../device/WebView';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';

// iOS asks about each frame too, and the library's own list refuses those that a page writes itself.
const ORIGINS = ['http://*', 'https://*', 'about:srcdoc'];

const isReturn = url => /^[^?#]*\/bank\/return(?:[?#]|$)/.test(url);

// On iOS, a page that opens an empty pop-up to post into would otherwise be replaced by it.
const isEmptyPopUp = ({ url, isTopFrame }) =>
  isTopFrame && url === 'about:blank';

/**
 * Where card numbers and passwords are typed, out of the app's sight. `onFinish` says that the page
 * ended, never that a payment succeeded.
 */
export function BankPage({ url, onFinish, onClose }) {
  const { t } = useTranslation('payment');
  const { bottom } = useSafeAreaInsets();
  const page = useRef(null);
  // A phone short of memory kills the page while its user fetches a code from their messages.
  const [opening, reopen] = useReducer(count => count + 1, 0);

  function mayLoad(request) {
    if (isReturn(request.url)) {
      onFinish(request.url);
    }
    return !isReturn(request.url) && !isEmptyPopUp(request);
  }

  const renderError = () => (
    <View style={styles.failure}>
      <EmptyState
        icon="bank-off-outline"
        title={t('bankPage.failed')}
        message={t('bankPage.failedHint')}
        action={{
          label: t('common:retry'),
          onPress: () => page.current.reload(),
        }}
      />
    </View>
  );

  return (
    <Screen
      title={t('bankPage.title')}
      back={false}
      right={
        <IconButton
          icon="close"
          label={t('bankPage.close')}
          onPress={onClose}
        />
      }
      scroll={false}
      ground="navy"
      contentStyle={{ paddingBottom: bottom }}
    >
      <WebView
        key={opening}
        ref={page}
        accessibilityLabel={t('bankPage.title')}
        source={{ uri: url }}
        originWhitelist={ORIGINS}
        incognito
        startInLoadingState
        // Pop-ups load in this same view. Android would load them in one that is never shown, and
        // `onOpenWindow` gives only an address, which loses a form's POST.
        javaScriptCanOpenWindowsAutomatically
        setSupportMultipleWindows={false}
        renderError={renderError}
        onContentProcessDidTerminate={reopen}
        onRenderProcessGone={reopen}
        onShouldStartLoadWithRequest={mayLoad}
        // Android does not ask before it follows a form's POST.
        onNavigationStateChange={mayLoad}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
});
