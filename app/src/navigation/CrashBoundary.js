import { onlineManager } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../api/queryClient';
import { MessagePage } from '../components/MessagePage';

// The reply that could not be drawn would fail again. Offline, the saved ones are all that there is.
function dropUnusedReplies() {
  if (onlineManager.isOnline()) {
    queryClient.removeQueries({ type: 'inactive' });
  }
}

/** Shows a way on in place of children that throw while they render, which would close the app. */
export function CrashBoundary({ navigation, children }) {
  const { t } = useTranslation('common');
  const renderPage = ({ resetErrorBoundary }) => (
    <MessagePage
      icon="alert-circle-outline"
      title={t('crashed.title')}
      message={t('crashed.message')}
      action={{ label: t('retry'), onPress: resetErrorBoundary }}
      onBack={navigation?.canGoBack() ? navigation.goBack : undefined}
    />
  );
  return (
    <ErrorBoundary fallbackRender={renderPage} onReset={dropUnusedReplies}>
      {children}
    </ErrorBoundary>
  );
}
